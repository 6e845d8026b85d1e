/** Ten digits that start with 7 or 8 are a full number with one missing, unless "812" stands apart. */
const LACKS_A_DIGIT = /^(?!\(?8\d\d\D)\D*[78]/;

/** A Russian number as +7 and ten digits, however it is punctuated; null if it is not one. */
export function normalisePhone(text: string): string | null {
  const [, prefix, national] =
    /^(\+7|7|8)?(\d{10})$/.exec(text.replace(/[\s().\-‐‑–—]/g, '')) ?? [];
  if (!national || (!prefix && LACKS_A_DIGIT.test(text.trim()))) return null;
  return `+7${national}`;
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
