// A page's schema.org items, from JSON-LD or microdata, and the adverts among them.
import { readTitle } from '../normalise/titles.ts';
import { vocabulary } from '../normalise/vocabulary.ts';
import { checkLength, JsonNode, parseJson } from './json-node.ts';
import { linkTo, type Page } from './page.ts';

/** The properties by which an advert, its terms and its home point to each other. */
const PARTS = ['offers', 'itemOffered', 'about', 'mainEntity'];
const MAX_PARTS = 8;

const homeTyped = vocabulary({
  flat: 'Apartment',
  house: 'SingleFamilyResidence',
  room: 'Bedroom',
});

const typesOf = (node: JsonNode) => node.list('@type').map((it) => it.text()?.split(/[/:]/).at(-1));
export const isA = (type: string) => (node: JsonNode) => typesOf(node).includes(type);

/** The first value at a path, any step of which may be a list. */
export function first(node: JsonNode, path: string): JsonNode {
  return path
    .split('.')
    .reduce((inner, key) => inner.at(inner.isList(key) ? `${key}.0` : key), node);
}

export const textOf = (node: JsonNode) =>
  node.text() ?? first(node, 'name').text() ?? node.text('@id');

/** One advert, whose properties may be spread over a listing, an `Offer` and a home. */
export class Advert {
  readonly parts: JsonNode[];

  constructor(root: JsonNode, byId: Map<string | undefined, JsonNode>) {
    this.parts = [root];
    for (const part of this.parts) {
      for (const inner of PARTS.map((key) => first(part, key))) {
        const whole = (!inner.at('@type').exists && byId.get(inner.text('@id'))) || inner;
        const isNew = whole.exists && !this.parts.some(({ value }) => value === whole.value);
        if (isNew && this.parts.length < MAX_PARTS) this.parts.push(whole);
      }
    }
  }

  get(...paths: string[]): JsonNode {
    const values = paths.flatMap((path) => this.parts.map((part) => first(part, path)));
    return values.find((value) => value.exists) ?? new JsonNode(undefined);
  }

  text(...paths: string[]): string | undefined {
    return textOf(this.get(...paths));
  }

  link(page: Page): URL | undefined {
    return linkTo(this.text('url'), page.url);
  }

  get price(): string | undefined {
    return this.text('price', 'priceSpecification.price');
  }

  /** A search or a complex has an `AggregateOffer` or many offers, and no one price. */
  get isOneOffer(): boolean {
    const isMany = (part: JsonNode) =>
      part.at('offers.1').exists || isA('AggregateOffer')(part) || isA('ApartmentComplex')(part);
    const isEvent = typesOf(this.parts[0]!).some((type) => type?.endsWith('Event'));
    return this.parts.some(isA('Offer')) && !this.parts.some(isMany) && !isEvent;
  }

  get propertyType(): string | undefined {
    const types = this.parts.flatMap(typesOf);
    const typed =
      types.map(homeTyped).find(Boolean) ?? types.find((it) => /^(House|Room)$/.test(it ?? ''));
    const named = [this.text('accommodationCategory', 'category'), this.text('name')].map(
      (text) => text && readTitle(text).propertyType,
    );
    // schema.org has only houses, so the words tell a cottage or a townhouse.
    const isHouse = !typed || /house/i.test(typed);
    return (isHouse && named.find(Boolean)) || typed;
  }
}

export function itemsOf({ scripts, microdata }: Page): JsonNode[] {
  const linked = scripts
    .filter(({ attributes }) => attributes.type === 'application/ld+json')
    .flatMap(({ text }) => parseJson(text).list())
    .flatMap((node) => (node.isList('@graph') ? node.list('@graph') : node));
  const items = [...linked, ...microdata];
  checkLength(items);
  return items;
}

/** Those that describe one home for one price, each once, however many of its parts are items. */
export function advertsAmong(items: JsonNode[], byId: Map<string | undefined, JsonNode>): Advert[] {
  const adverts = items
    .map((item) => new Advert(item, byId))
    .filter((advert) => advert.isOneOffer && advert.propertyType)
    .sort((a, b) => b.parts.length - a.parts.length);
  const taken = new Set<unknown>();
  return adverts.filter(({ parts }) => {
    const terms = parts.find(isA('Offer'))?.value;
    return !taken.has(terms) && taken.add(terms);
  });
}
