/** A Russian number as +7 and ten digits, however it is punctuated; null if it is not one. */
export function normalisePhone(text: string): string | null {
  const national = /^(?:\+7|7|8)?(\d{10})$/.exec(text.replace(/[\s().\-‐‑–—]/g, ''))?.[1];
  return national ? `+7${national}` : null;
}

const GAP = String.raw`[\s().\-‐‑–—]{0,3}`;
/** Russian area codes start with 3, 4, 8 or 9, which keeps most prices and dates out. */
const PHONE_IN_TEXT = new RegExp(
  String.raw`(?<!\d)(?:\+?[78]${GAP}|\()?[3489]\d\d(?:${GAP}\d){7}(?!\d)`,
  'g',
);

export function withoutPhones(text: string): string {
  return text.replace(PHONE_IN_TEXT, '…');
}
