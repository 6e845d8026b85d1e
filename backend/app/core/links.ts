/**
 * Parameters that say how a visitor came, and never which page this is. Stored ids lack them, so a
 * new one needs a migration.
 */
const TRACKING =
  /^(?:utm_\w*|context|slocation|from|referrer|_openstat|(?:y|ys|g|fb)clid|mlSearchSessionGuid)(?:=|$)/i;

/** A link less the parameters that change from day to day. Any other text stays as it is. */
export function withoutTracking(link: string): string {
  if (!link.includes('?')) return link;
  const [, page, query = '', fragment = ''] =
    /^(https?:\/\/[^?#]+)\?([^#]*)(.*)$/i.exec(link) ?? [];
  if (!page) return link;
  const kept = query.split('&').filter((parameter) => !TRACKING.test(parameter));
  return `${page}${kept.length > 0 ? '?' : ''}${kept.join('&')}${fragment}`;
}
