import { SaxesParser, type SaxesTagPlain } from 'saxes';
import { detached } from '../../core/memo.ts';
import { quoted } from '../normalise/faults.ts';
import type { SourceRecord } from '../normalise/raw-offer.ts';
import { checkNesting, FileFault } from './faults.ts';
import { MAX_PATH_LENGTH } from './limits.ts';
import { XmlRecord, type XmlFormat } from './xml-record.ts';

const MAX_REMEMBERED_PATHS = 5000;
const LINE_FEED = 0x0a;

/** Built once per file, since joining and hashing a path for every element is slow. */
interface ElementPath {
  text: string;
  children: Map<string, ElementPath>;
}

/** Turns a feed's text into records. saxes checks that it is well formed and expands no DTD entity. */
export class XmlFeedParser {
  format: XmlFormat | undefined;

  private readonly saxes = new SaxesParser();
  private readonly formatOfRoot: (root: string) => XmlFormat;
  private readonly itemPath: ElementPath = { text: '', children: new Map() };
  private rememberedPaths = 0;
  private depth = 0;
  private written = 0;

  private record = new XmlRecord();
  private recordLine = 0;
  /** The open elements of the current offer; empty between offers. */
  private readonly open: ElementPath[] = [];
  private openInProse = 0;
  private text = '';

  private finished: SourceRecord[] = [];
  /** Where the last tag that was, or lay outside, an offer ended. */
  private lastBoundary = -1;
  private outerTags = 0;

  constructor(formatOfRoot: (root: string) => XmlFormat) {
    this.formatOfRoot = formatOfRoot;
    const addText = (text: string) => void (this.text += text);
    this.saxes.on('text', addText);
    this.saxes.on('cdata', addText);
    this.saxes.on('opentag', (tag) => this.openElement(tag));
    this.saxes.on('closetag', (tag) => this.closeElement(tag));
    this.saxes.on('error', ({ message }) => {
      const problem = quoted(message.replace(/^\d+:\d+: /, ''));
      throw new FileFault(`the XML is malformed or cut off at line ${this.saxes.line}: ${problem}`);
    });
  }

  /** True when all text so far ends exactly on a tag that leaves no offer open. */
  get isBetweenOffers(): boolean {
    return this.lastBoundary === this.written;
  }

  get isDirectlyUnderRoot(): boolean {
    return this.isBetweenOffers && this.depth === 1;
  }

  /** The text that brings a fresh parser to directly under this file's root. */
  get opening(): string {
    return `<?xml version="${this.saxes.xmlDecl.version ?? '1.0'}"?><${this.format?.root}>`;
  }

  /** The offers that end within this text. Text that is one whole offer gives it the fingerprint. */
  write(piece: string, fingerprint: number | null): SourceRecord[] {
    // Exporters print blank lines before the declaration, which XML forbids.
    const text = this.written === 0 ? piece.trimStart() : piece;
    this.finished = [];
    this.outerTags = 0;
    this.written += text.length;
    this.saxes.write(text);
    const [only, second] = this.finished;
    if (only && !second && this.isBetweenOffers && !this.outerTags) only.fingerprint = fingerprint;
    return this.finished;
  }

  /** Passes over a whole offer, keeping the line numbers of later messages right. */
  skip(offer: Buffer): void {
    for (let at = -1; (at = offer.indexOf(LINE_FEED, at + 1)) >= 0;) this.saxes.line += 1;
  }

  end(): void {
    this.saxes.close();
  }

  private pathUnder(parent: ElementPath, name: string): ElementPath {
    let path = parent.children.get(name);
    if (!path) {
      const text = parent.text ? `${parent.text}/${name}` : name;
      path = { text: detached(text.slice(0, MAX_PATH_LENGTH)), children: new Map() };
      if (this.rememberedPaths++ < MAX_REMEMBERED_PATHS) parent.children.set(detached(name), path);
    }
    return path;
  }

  private openElement({ name, attributes }: SaxesTagPlain): void {
    checkNesting(++this.depth);
    this.format ??= this.formatOfRoot(name);
    const parent = this.open[this.open.length - 1];
    if (parent?.text === this.format.prose) {
      this.openInProse += 1;
      this.text += `<${name}>`;
      return;
    }
    this.text = '';
    if (!parent) {
      if (name !== this.format.item) return this.passOuterTag();
      this.record = new XmlRecord();
      this.recordLine = this.saxes.line;
    }
    const path = parent ? this.pathUnder(parent, name) : this.itemPath;
    this.open.push(path);
    for (const key in attributes) {
      this.record.add(this.pathUnder(path, `@${key}`).text, attributes[key] ?? '');
    }
  }

  private closeElement({ name, isSelfClosing }: SaxesTagPlain): void {
    this.depth -= 1;
    if (this.openInProse > 0) {
      this.openInProse -= 1;
      if (!isSelfClosing) this.text += `</${name}>`;
      return;
    }
    const path = this.open.pop();
    if (!path || !this.format) return this.passOuterTag();
    this.record.add(path.text, this.text);
    this.text = '';
    if (path !== this.itemPath) return;
    const raw = this.format.toRawOffer(this.record);
    const position = `line ${this.recordLine}`;
    this.finished.push({ raw, notation: 'feed', position, fingerprint: null });
    this.lastBoundary = this.saxes.position;
  }

  private passOuterTag(): void {
    this.outerTags += 1;
    this.lastBoundary = this.depth > 0 ? this.saxes.position : -1;
  }
}
