/** A Russian number as +7 and ten digits, however it is punctuated; null if it is not one. */
export function normalisePhone(text: string): string | null {
  const national = /^(?:\+7|7|8)?(\d{10})$/.exec(text.replace(/[\s().\-‐‑–—]/g, ''))?.[1];
  return national ? `+7${national}` : null;
}
