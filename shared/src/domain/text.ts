/** The form in which names are compared: lower case, ё as е, single spaces. */
export function foldText(text: string): string {
  return text.toLowerCase().replaceAll('ё', 'е').replace(/\s+/g, ' ').trim();
}

/** By code units, so the order is the same in every locale. A missing text counts as an empty one. */
export function compareTexts(a: string | null | undefined, b: string | null | undefined): number {
  const first = a ?? '';
  const second = b ?? '';
  return first < second ? -1 : Number(first > second);
}

/** Cutting text can leave half a surrogate pair, which URLs and strict readers of JSON refuse. */
export function wellFormed(text: string): string {
  return text.replace(/[\uD800-\uDFFF]/gu, '\uFFFD');
}
