type Item = Record<string, unknown[]>;

const MAX_VALUE_LENGTH = 20_000;
/** Each open property takes a copy of the text inside it. */
const MAX_OPEN_PROPERTIES = 8;
const MAX_NAMES = 8;

const VALUE_ATTRIBUTES = new Map([
  ['a', 'href'],
  ['link', 'href'],
  ['img', 'src'],
  ['time', 'datetime'],
  ['data', 'value'],
]);

/** Gathers a page's microdata, as it is parsed, in the shape of JSON-LD. */
export class Microdata {
  readonly items: Item[] = [];
  private readonly scopes: { item: Item; depth: number }[] = [];
  private readonly open: { add: (value: unknown) => void; text: string; depth: number }[] = [];

  onOpen(tag: string, attributes: Record<string, string>, depth: number): void {
    const parent = this.scopes.at(-1)?.item;
    const names = attributes.itemprop?.split(/\s+/, MAX_NAMES) ?? [];
    const add = (value: unknown) => names.forEach((name) => (parent![name] ??= []).push(value));
    const isProperty = parent !== undefined && names.length > 0;

    if ('itemscope' in attributes) {
      const item = Object.create(null) as Item;
      item['@type'] = attributes.itemtype?.split(/\s+/, MAX_NAMES) ?? [];
      if (isProperty) add(item);
      else this.items.push(item);
      this.scopes.push({ item, depth });
    } else if (isProperty) {
      const value = attributes.content ?? attributes[VALUE_ATTRIBUTES.get(tag) ?? 'content'];
      if (value !== undefined) add(value);
      else if (this.open.length < MAX_OPEN_PROPERTIES) this.open.push({ add, text: '', depth });
    }
  }

  onText(text: string): void {
    for (const property of this.open) {
      if (property.text.length < MAX_VALUE_LENGTH) property.text += text;
    }
  }

  onClose(depth: number): void {
    if (this.scopes.at(-1)?.depth === depth) this.scopes.pop();
    const property = this.open.at(-1);
    if (property?.depth !== depth) return;
    this.open.pop();
    property.add(property.text);
  }
}
