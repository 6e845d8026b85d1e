// One page of a search, as the mentions that it makes.
import type { RawOffer } from '../../normalise/raw-offer.ts';
import { UnknownLayout } from '../../portals/index.ts';
import { linkTo, type Page } from '../../portals/page.ts';
import type { ListPage } from '../../portals/reader.ts';
import { nameOf } from './client.ts';
import type { Mention } from './links.ts';
import { isWanted, visit, type Walk } from './walk.ts';

export interface Listed extends Omit<ListPage, 'links'> {
  portal?: string;
  mentions: Mention[];
}

export interface NoList {
  problem: string;
  /** The page came, but could not be read. */
  isLayout?: boolean;
  /** The site failed, as opposed to refusing a page past its last. */
  mayPass?: boolean;
}

/** A list's other fields move for no reason, as when its photos go to another host. */
const summaryOf = (offer: RawOffer) =>
  JSON.stringify([
    offer.price,
    offer.wholeAreaM2,
    offer.rooms,
    offer.floor,
    offer.address,
    offer.description,
    offer.photos?.split('|').length,
  ]);

/** With no markup to go by, a link on the same site with a number in its path may be an offer's. */
function plainList(walk: Walk, page: Page, url: URL): Listed {
  const next = linkTo(page.nextLink, url);
  const isLikely = (link: URL) =>
    walk.settings.linksContain
      ? isWanted(walk, link)
      : link.origin === url.origin && link.pathname !== url.pathname && /\d/.test(link.pathname);
  const links = page.links.flatMap((written) => linkTo(written, url) ?? []);
  const offers = links.filter((link) => isLikely(link) && link.href !== next?.href);
  return { next, mentions: [...new Set(offers.map(({ href }) => href))].map((url) => ({ url })) };
}

export async function fetchList(walk: Walk, link: URL): Promise<Listed | NoList> {
  const page = await visit(walk, link);
  const unreadable = (why: string) => ({ problem: `${nameOf(link)} ${why}`, isLayout: true });
  if (page.outcome === 'empty') {
    const plain =
      page.page && !(page.fault instanceof UnknownLayout) && plainList(walk, page.page, page.url);
    return plain && plain.mentions.length > 0 ? plain : unreadable(page.fault.message);
  }
  if (page.outcome === 'unchanged') throw new Error('A list is asked for with no conditions');
  if (page.outcome !== 'read') return { problem: page.problem, mayPass: !page.status };

  const { list, offers, portal } = page.reading;
  if (!list) return { portal, mentions: [{ url: linkTo(offers[0]?.url)?.href ?? link.href }] };
  if (list.links) {
    return {
      ...list,
      mentions: list.links.map(({ url, summary }) => ({ url: url.href, summary })),
    };
  }
  const sound = offers.filter(({ id, url }) => id && url);
  if (offers.length > 1 && !sound.some(({ price, propertyType }) => price && propertyType)) {
    return unreadable('lists offers with no id, price or type');
  }
  const mentions = sound.map((listed) => ({
    url: listed.url!,
    summary: summaryOf(listed),
    listed,
  }));
  return { ...list, portal, mentions };
}
