// Saved or fetched pages to raw offers. The content chooses the reader.
import { quoted } from '../normalise/faults.ts';
import { avito } from './avito.ts';
import { isBlockPage } from './blocks.ts';
import { cian } from './cian.ts';
import { domclick } from './domclick.ts';
import { PageFault, type Page } from './page.ts';
import type { PageContent } from './reader.ts';
import { readSchemaOrg } from './schema-org.ts';

const PORTALS = [cian, avito, domclick];

/** A captcha, or a page that says that the collector is not welcome. */
export class BlockPage extends PageFault {}

/** A known portal's page that its reader cannot read. */
export class UnknownLayout extends PageFault {}

export interface PageReading extends PageContent {
  /** Undefined for a page that was read by its schema.org markup. */
  portal?: string;
}

export const isPageJson = (head: string) => PORTALS.some(({ jsonMark }) => jsonMark?.test(head));

/** Throws a FileFault that says why a page has neither an offer nor a list. */
export function readPage(page: Page): PageReading {
  for (const portal of PORTALS) {
    const content = portal.read(page);
    if (content) return { ...content, portal: portal.name };
  }
  // A portal's own markup is never used instead: CIAN's calls a withdrawn offer "in stock".
  const owner = PORTALS.find((portal) => portal.owns(page));
  const content = owner ? undefined : readSchemaOrg(page);
  if (content) return content;

  const title = page.title.trim() ? ` (${quoted(page.title.trim())})` : '';
  if (isBlockPage(page)) throw new BlockPage(`is a captcha or a block page${title}`);
  if (/(?<![\d.,] ?)\b(?:404|410|50[0234])\b(?! ?\d)|не найдена|not found/i.test(page.title)) {
    throw new PageFault(`is an error page${title}`);
  }
  if (owner)
    throw new UnknownLayout(`is a page of ${owner.name} in a layout that is not known${title}`);
  throw new PageFault(
    `is ${page.json.exists ? 'JSON' : 'an HTML page'} with no offer on it${title}`,
  );
}
