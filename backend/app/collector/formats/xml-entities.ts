import { decodeHTMLStrict } from 'entities/decode';

/** XML's five entities and, behind them, all of HTML's, which descriptions are full of. */
export const ENTITIES = Object.setPrototypeOf(
  { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" },
  new Proxy({}, { get: (_, name: string) => htmlEntity(name) }),
) as Record<string, string>;

function htmlEntity(name: string): string | undefined {
  const text = /^\w+$/.test(name) ? decodeHTMLStrict(`&${name};`) : undefined;
  return text?.endsWith(`${name};`) ? undefined : text;
}
