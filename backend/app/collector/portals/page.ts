import { Parser } from 'htmlparser2';
import { FileFault } from '../file-faults.ts';
import { JsonNode, parseJson } from './json-node.ts';
import { Microdata } from './microdata.ts';

/** Live pages reach 4 MB. */
export const MAX_PAGE_MB = 10;
/** Browsers stop nesting at 512. */
const MAX_DEPTH = 1000;
const OPENING_LENGTH = 1000;
const BREAKS_TEXT = /^(?:br|p|div|li|h\d|td)$/;

/** A page that gives no offers. It costs only itself where it is one of many. */
export class PageFault extends FileFault {}

/** What the readers need of an HTML page, or of the JSON that a portal's page asks for. */
export interface Page {
  /** Where it was fetched from; for a saved page, where it says that it is. */
  url: URL | undefined;
  /** The address that it gives for itself. */
  canonical: URL | undefined;
  json: JsonNode;
  title: string;
  /** The start of its visible text. */
  opening: string;
  hasCaptcha: boolean;
  scripts: { attributes: Record<string, string>; text: string }[];
  microdata: JsonNode[];
  /** The targets of its links, as written. */
  links: string[];
  nextLink: string | undefined;
}

/** Undefined for anything but a web link. A fragment is dropped, since it names no other page. */
export function linkTo(written: string | undefined, base?: URL | string): URL | undefined {
  const url = written ? URL.parse(written, base?.toString()) : null;
  if (!url || !/^https?:$/.test(url.protocol)) return undefined;
  url.hash = '';
  return url;
}

function readHtml(html: string, page: Page): string | undefined {
  const microdata = new Microdata();
  let depth = 0;
  let current = '';
  let canonical: string | undefined;

  function onText(text: string): void {
    microdata.onText(text);
    if (page.opening.length < OPENING_LENGTH && text.trim()) page.opening += `${text.trim()} `;
  }

  new Parser({
    onopentag(tag, attributes) {
      if (++depth > MAX_DEPTH) throw new PageFault(`has tags nested over ${MAX_DEPTH} deep`);
      current = tag;
      const { href, rel, src = '', id = '', class: classes = '', property, content } = attributes;
      if (tag === 'script') page.scripts.push({ attributes, text: '' });
      else if (tag === 'a' && href) page.links.push(href);
      if (rel === 'canonical') canonical = href;
      else if (property === 'og:url') canonical ??= content;
      else if (rel?.split(' ').includes('next')) page.nextLink ??= href;
      // Many sites load a captcha's script on every page.
      page.hasCaptcha ||= tag !== 'script' && /captcha/i.test(src + id + classes);
      if (BREAKS_TEXT.test(tag)) microdata.onText('\n');
      microdata.onOpen(tag, attributes, depth);
    },
    ontext(text) {
      if (current === 'script') page.scripts.at(-1)!.text += text;
      // Drawings in the body have titles too.
      else if (current === 'title' && !page.opening) page.title += text;
      else if (current !== 'style') onText(text);
    },
    onclosetag() {
      current = '';
      microdata.onClose(depth--);
    },
  }).end(html);
  page.microdata = microdata.items.map((item) => new JsonNode(item));
  return canonical;
}

export function parsePage(text: string, fetchedFrom?: URL): Page {
  const isJson = /^\s*\{/.test(text);
  const page: Page = {
    url: fetchedFrom,
    canonical: undefined,
    json: parseJson(isJson ? text : 'null'),
    title: '',
    opening: '',
    hasCaptcha: false,
    scripts: [],
    microdata: [],
    links: [],
    nextLink: undefined,
  };
  if (isJson && !page.json.exists) throw new PageFault('is JSON that is malformed or cut off');
  page.canonical = isJson ? undefined : linkTo(readHtml(text, page), fetchedFrom);
  page.url ??= page.canonical;
  return page;
}

export function isOnSite({ url, canonical }: Page, domain: string): boolean {
  return [url, canonical].some((it) => `.${it?.hostname}`.endsWith(`.${domain}`));
}
