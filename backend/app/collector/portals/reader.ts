// What a portal's reader is, and the pieces that several of them use.
import { LIST_SEPARATOR, type RawOffer } from '../normalise/raw-offer.ts';
import type { JsonNode } from './json-node.ts';
import { linkTo, type Page } from './page.ts';

/** The query parameters with which a search takes its lowest and highest price, both included. */
export type PriceParameters = readonly [min: string, max: string];

/** One page of a search. */
export interface ListPage {
  /** Of the whole search, if the page says. */
  total?: number;
  next?: URL;
  /** The search's first page, in a form that takes more parameters. */
  first?: URL;
  priceParameters?: PriceParameters;
  /** Where the page only points to its offers. A `summary` changes when its offer does. */
  links?: { url: URL; summary?: string }[];
}

export interface PageContent {
  offers: RawOffer[];
  list?: ListPage;
}

export interface PortalReader {
  name: string;
  /** Finds this portal's page JSON by its first characters, among feeds in JSON. */
  jsonMark?: RegExp;
  /** Undefined if the page has no offer or list in a layout that the reader knows. */
  read(page: Page): PageContent | undefined;
  /** Whether the page is this portal's, even though `read` found nothing. */
  owns(page: Page): boolean;
}

export function joined(items: (string | undefined)[], separator = LIST_SEPARATOR) {
  return items.filter(Boolean).join(separator) || undefined;
}

/** The values at several paths, as a list: the counts of balconies and of loggias, say. */
export const listOf = (node: JsonNode, ...paths: string[]) =>
  joined(paths.map((it) => node.text(it)));

/** Portals add the visitor's session to an offer's link, which would change it every day. */
export function offerLink(written: string | undefined, base: URL | string): string | undefined {
  const url = linkTo(written, base);
  return url && url.origin + url.pathname;
}

/** A copy of the link with these query parameters set, or taken out where undefined. */
export function withParameters(link: URL, values: Record<string, number | undefined>): URL {
  const url = new URL(link);
  for (const [name, value] of Object.entries(values)) {
    if (value === undefined) url.searchParams.delete(name);
    else url.searchParams.set(name, String(value));
  }
  return url;
}

/** A change with a part missing keeps its place, so that the two lists stay in step. */
export function reportedPrices(changes: { at?: string; price?: string }[]): RawOffer {
  return {
    'reportedPrices.at': joined(changes.map(({ at }) => at ?? '?')),
    'reportedPrices.price': joined(changes.map(({ price }) => price ?? '?')),
  };
}
