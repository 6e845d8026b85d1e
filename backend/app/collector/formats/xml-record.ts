import { LIST_SEPARATOR, type RawOffer } from '../normalise/raw-offer.ts';
import type { FeedFormat } from './options.ts';

/** The values of one offer's element, by paths such as `price/value` and `Image/@url`. */
export class XmlRecord {
  private readonly values = new Map<string, string[]>();

  /** `group` holds the values of the element around this one, in formats that group offers. */
  constructor(readonly group?: XmlRecord) {}

  add(path: string, text: string): void {
    const value = text.trim();
    if (!value) return;
    const earlier = this.values.get(path);
    if (earlier) earlier.push(value);
    else this.values.set(path, [value]);
  }

  text(path: string): string | undefined {
    return this.valuesAt(path)?.[0];
  }

  all(path: string): string[] {
    return this.valuesAt(path) ?? [];
  }

  /** Every value at these paths, as one list. */
  list(...paths: string[]): string | undefined {
    let list: string | undefined;
    for (const path of paths) {
      const values = this.valuesAt(path);
      if (values) list = (list ? list + LIST_SEPARATOR : '') + values.join(LIST_SEPARATOR);
    }
    return list;
  }

  /** A number followed by its unit, as a person would write it. */
  quantity(valuePath: string, unit: string | undefined): string | undefined {
    const value = this.text(valuePath);
    return value && unit ? `${value} ${unit}` : value;
  }

  protected valuesAt(path: string): string[] | undefined {
    return this.values.get(path);
  }
}

export interface XmlFormat {
  name: FeedFormat;
  root: string;
  item: string;
  /** The element that may hold unescaped HTML. */
  prose: string;
  /** The element under the root that says when the feed was made. */
  feedDate?: string;
  /** Elements around offers whose values the offers share. */
  groups?: string[];
  toRawOffer(record: XmlRecord): RawOffer;
}

/** A separator within an item can only be part of a URL, so it is escaped as one. */
export function listText(items: string[]): string | undefined {
  return (
    items.map((item) => item.replaceAll(LIST_SEPARATOR, '%7C')).join(LIST_SEPARATOR) || undefined
  );
}

/** Joins an address's parts, widest first, leaving out those that a later part repeats. */
export function addressText(parts: (string | undefined)[]): string | undefined {
  const address = parts.reduceRight<string>((rest, part) => {
    if (!part || `, ${rest},`.includes(` ${part},`)) return rest;
    return rest ? `${part}, ${rest}` : part;
  }, '');
  return address || undefined;
}
