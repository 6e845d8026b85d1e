import { FileFault } from '../file-faults.ts';
import { rawNumber } from '../normalise/raw-offer.ts';

/** A portal's page has some dozens of offers. */
const MAX_LIST_LENGTH = 2000;

export function checkLength(items: unknown[]): void {
  if (items.length > MAX_LIST_LENGTH) throw new FileFault(`lists over ${MAX_LIST_LENGTH} items`);
}

/** A value in a page's state. Any key may be missing or of another type. */
export class JsonNode {
  constructor(readonly value: unknown) {}

  get exists(): boolean {
    return this.value !== undefined && this.value !== null;
  }

  /** `path` is keys joined by dots; an empty one is the node itself. */
  at(path: string): JsonNode {
    let { value } = this;
    for (const key of path ? path.split('.') : []) {
      const isOwn = typeof value === 'object' && value !== null && Object.hasOwn(value, key);
      value = isOwn ? (value as Record<string, unknown>)[key] : undefined;
    }
    return new JsonNode(value);
  }

  /** The first of the paths that holds text, a number or a flag, as a raw offer words it. */
  text(...paths: string[]): string | undefined {
    for (const path of paths.length > 0 ? paths : ['']) {
      const { value } = this.at(path);
      if (typeof value === 'number') return rawNumber(value);
      if (typeof value === 'boolean') return String(value);
      if (typeof value === 'string' && value.trim()) return value.trim();
    }
    return undefined;
  }

  number(...paths: string[]): number | undefined {
    const value = Number(this.text(...paths));
    return Number.isFinite(value) ? value : undefined;
  }

  isTrue(path: string): boolean {
    return this.at(path).value === true;
  }

  isList(path = ''): boolean {
    return Array.isArray(this.at(path).value);
  }

  /** A lone value counts as a list of one. */
  list(path = ''): JsonNode[] {
    const { value } = this.at(path);
    const items: unknown[] = Array.isArray(value) ? value : [value];
    checkLength(items);
    return items.map((item) => new JsonNode(item)).filter((node) => node.exists);
  }

  /** The values of an object, whatever their keys. */
  children(): JsonNode[] {
    const isObject = typeof this.value === 'object' && !this.isList();
    const values = isObject ? Object.values(this.value ?? {}) : [];
    return values.map((value) => new JsonNode(value));
  }
}

/** Text that is not JSON gives an empty node. */
export function parseJson(text: string): JsonNode {
  try {
    return new JsonNode(JSON.parse(text));
  } catch {
    return new JsonNode(undefined);
  }
}
