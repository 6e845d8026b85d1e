import { SaxesParser, type SaxesTagPlain } from 'saxes';
import { checkNesting, MalformedXml } from '../file-faults.ts';
import { quoted } from '../normalise/faults.ts';
import type { SourceRecord } from '../normalise/raw-offer.ts';
import { ENTITIES } from './xml-entities.ts';
import { ElementPaths, type ElementPath } from './xml-paths.ts';
import { XmlRecord, type XmlFormat } from './xml-record.ts';

const LINE_FEED = 0x0a;

/** An open element that is not part of an offer. */
interface OuterElement {
  name: string;
  parent: OuterElement | undefined;
  /** The values of the nearest group around it, and its own path within that group. */
  group: XmlRecord | undefined;
  path: ElementPath;
}

interface Item {
  record: XmlRecord;
  line: number;
}

/** A place between offers, from which parsing can start again. */
interface Checkpoint {
  outer: OuterElement | undefined;
  depth: number;
  line: number;
  waiting: Item[];
  waitingCount: number;
}

/** Turns a feed's text into records. saxes checks that it is well formed and expands no DTD entity. */
export class XmlFeedParser {
  format: XmlFormat | undefined;

  private saxes = this.listenTo(new SaxesParser());
  private readonly paths = new ElementPaths();
  private outer: OuterElement | undefined;
  private depth = 0;
  private written = 0;

  private item: Item = { record: new XmlRecord(), line: 0 };
  /** The open elements of the current offer; empty between offers. */
  private open: ElementPath[] = [];
  private openInProse = 0;
  private text = '';

  /** Offers wait for the end of their outermost group, whose values may come after them. */
  private waiting: Item[] = [];
  private finished: SourceRecord[] = [];
  /** Where the last tag that was, or lay outside, an offer ended. */
  private lastBoundary = -1;
  private outerTags = 0;

  constructor(
    private readonly formatOfRoot: (root: string) => XmlFormat,
    private readonly onFeedDate?: (text: string) => void,
  ) {}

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

  checkpoint(): Checkpoint {
    const { outer, depth, waiting } = this;
    return { outer, depth, line: this.saxes.line, waiting, waitingCount: waiting.length };
  }

  /** saxes cannot go back, so a new one is led through the elements that were open. */
  restartFrom({ outer, depth, line, waiting, waitingCount }: Checkpoint): void {
    let inner = '';
    for (let open = outer; open?.parent; open = open.parent) inner = `<${open.name}>${inner}`;
    const opening = this.opening + inner;
    this.saxes = this.listenTo(new SaxesParser().write(opening));
    this.saxes.line = line;
    this.written = this.lastBoundary = opening.length;
    waiting.length = waitingCount;
    const item = { record: new XmlRecord(), line };
    Object.assign(this, { outer, depth, waiting, item, open: [], openInProse: 0 });
  }

  /** As much as has been parsed of the latest offer. */
  lastBegun(): SourceRecord {
    return this.toRecord(this.item);
  }

  private listenTo(saxes: SaxesParser): SaxesParser {
    const addText = (text: string) => void (this.text += text);
    saxes.ENTITIES = ENTITIES;
    saxes.on('text', addText);
    saxes.on('cdata', addText);
    saxes.on('opentag', (tag) => this.openElement(tag));
    saxes.on('closetag', (tag) => this.closeElement(tag));
    // saxes reports a comment before it takes the closing bracket.
    saxes.on(
      'comment',
      () => this.outer && !this.open[0] && (this.lastBoundary = saxes.position + 1),
    );
    saxes.on('error', ({ message }) => {
      const problem = quoted(message.replace(/^\d+:\d+: /, ''));
      throw new MalformedXml(`the XML is malformed or cut off at line ${saxes.line}: ${problem}`);
    });
    return saxes;
  }

  private toRecord({ record, line }: Item): SourceRecord {
    const raw = this.format?.toRawOffer(record) ?? {};
    return { raw, notation: 'feed', position: `line ${line}`, fingerprint: null };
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
      if (name !== this.format.item) return this.openOuter(name);
      this.item = { record: new XmlRecord(this.outer?.group), line: this.saxes.line };
    }
    const path = parent ? this.paths.under(parent, name) : this.paths.top;
    this.open.push(path);
    for (const key in attributes) {
      this.item.record.add(this.paths.under(path, `@${key}`).text, attributes[key] ?? '');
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
    if (!path) return this.closeOuter();
    this.item.record.add(path.text, this.text);
    this.text = '';
    if (path !== this.paths.top) return;
    if (this.item.record.group) this.waiting.push(this.item);
    else this.finished.push(this.toRecord(this.item));
    this.lastBoundary = this.saxes.position;
  }

  private openOuter(name: string): void {
    const parent = this.outer;
    const isGroup = this.format?.groups?.includes(name);
    const group = isGroup ? new XmlRecord(parent?.group) : parent?.group;
    const path = parent && !isGroup ? this.paths.under(parent.path, name) : this.paths.top;
    this.outer = { name, parent, group, path };
    this.passOuterTag();
  }

  private closeOuter(): void {
    const { group, path, parent } = this.outer as OuterElement;
    this.outer = parent;
    if (group) group.add(path.text, this.text);
    else if (path.text === this.format?.feedDate) this.onFeedDate?.(this.text.trim());
    this.text = '';
    if (group && !parent?.group) {
      for (const item of this.waiting) this.finished.push(this.toRecord(item));
      this.waiting = [];
    }
    this.passOuterTag();
  }

  private passOuterTag(): void {
    this.outerTags += 1;
    this.lastBoundary = this.depth > 0 ? this.saxes.position : -1;
  }
}
