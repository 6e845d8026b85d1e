// Every offer's link that a source has met: when it was last mentioned, and what its page gave.
import { hash } from 'node:crypto';
import { DAY_MS } from '@kvartal/shared';
import type { RawOffer } from '../../normalise/raw-offer.ts';
import type { WalkDatabase } from './database.ts';

const BATCH = 200;
/** A page that gave no offer this many times in a row is asked for only weekly, unless it changes. */
export const MAX_MISSES = 2;
const RETRY_MISSES_AFTER_MS = 7 * DAY_MS;

/** `empty` is a page with no readable offer; `barred`, one that may not be asked for. */
export type Outcome = 'read' | 'gone' | 'empty' | 'barred' | 'failed';

/** `…In` is a walk's number. */
export interface LinkRow {
  row: number;
  url: string;
  offerId: string | null;
  seenIn: number;
  /** Changes when the offer does. With none, only its page can tell. */
  summary: string | null;
  /** A list gave the offer itself, not only its link. */
  isListed: number;
  askedIn: number;
  askedSummary: string | null;
  outcome: Outcome | null;
  misses: number;
  conditions: string | null;
  readIn: number;
}

export interface Mention {
  url: string;
  summary?: string;
  listed?: RawOffer;
}

/** An offer's link may change, as Avito's does with its title. The latest one stands for it. */
const IS_REPLACED = `exists (
  select 1 from links other where other.offerId = links.offerId
    and (other.seenIn, other.isListed, other.rowid) > (links.seenIn, links.isListed, links.rowid))`;

const IS_ABSENT = `seenIn < :walk and offerId is not null and not ${IS_REPLACED}`;
const HAS_CHANGED = 'askedSummary is not summary';
const IS_SOUND = "seenIn = :walk and coalesce(outcome, 'read') = 'read'";

/** What to ask for, the most urgent first. Pages that gave trouble last time cannot starve the rest. */
const TO_ASK = [
  IS_ABSENT,
  `${IS_SOUND} and readIn > 0 and (${HAS_CHANGED} or summary is null)`,
  `${IS_SOUND} and readIn = 0`,
  `seenIn = :walk and outcome <> 'read'
    and (misses < ${MAX_MISSES} or ${HAS_CHANGED} or askedAt < :now - ${RETRY_MISSES_AFTER_MS})`,
].map((which) => `askedIn < :walk and ${which}`);

export class Links {
  constructor(
    private readonly db: WalkDatabase,
    readonly walk: number,
  ) {}

  /** Gives the link's row. Within a walk, a list's word is not replaced by a bare link. */
  mention({ url, summary, listed }: Mention): number {
    const { row } = this.db.one<{ row: number }>(
      `insert into links (url, offerId, seenIn, summary, isListed)
        values (:url, :id, :walk, :summary, :isListed)
        on conflict (url) do update set
          offerId = coalesce(:id, offerId),
          summary = iif(seenIn = :walk and (isListed > :isListed or :summary is null), summary, :summary),
          isListed = iif(seenIn = :walk, max(isListed, :isListed), :isListed),
          seenIn = :walk
        returning rowid as row`,
      {
        url,
        id: listed?.id ?? null,
        walk: this.walk,
        summary: summary ? hash('sha1', summary, 'base64') : null,
        isListed: listed ? 1 : 0,
      },
    )!;
    if (listed) this.keep(row, 'listed', listed);
    return row;
  }

  private keep(row: number, from: 'listed' | 'page', offer: RawOffer): void {
    this.db.run(
      `insert into offers (link, ${from}) values (?, ?) on conflict (link)
        do update set ${from} = excluded.${from} where ${from} is not excluded.${from}`,
      row,
      JSON.stringify(offer),
    );
  }

  /** `found` is what a page that was `read` held, unless it had not changed. */
  noteAnswer(link: LinkRow, outcome: Outcome, found?: { offer: RawOffer; conditions: object }) {
    const isMiss = outcome === 'gone' || outcome === 'empty';
    const misses = isMiss ? link.misses + 1 : outcome === 'read' ? 0 : link.misses;
    this.db.atomically(() => {
      this.db.run(
        `update links set askedIn = ?, askedAt = ?, askedSummary = summary, outcome = ?, misses = ?
          where rowid = ?`,
        ...[this.walk, Date.now(), outcome, misses, link.row],
      );
      if (!found) return;
      this.db.run(
        'update links set offerId = ?, conditions = ?, readIn = ? where rowid = ?',
        ...[found.offer.id ?? link.url, JSON.stringify(found.conditions), this.walk, link.row],
      );
      this.keep(link.row, 'page', found.offer);
      // What a list once said is now out of date.
      if (link.isListed && link.seenIn === this.walk) return;
      this.db.run('update offers set listed = null where link = ?', link.row);
    });
  }

  private *where<Row extends LinkRow>(condition: string, from = 'links'): Generator<Row> {
    const query = `select links.rowid as row, * from ${from}
      where links.rowid > :after and ${condition} order by links.rowid limit ${BATCH}`;
    for (let after: number | undefined = 0; after !== undefined;) {
      const rows: Row[] = this.db.all<Row>(query, { after, walk: this.walk, now: Date.now() });
      yield* rows;
      after = rows.at(-1)?.row;
    }
  }

  *toAsk(): Generator<LinkRow> {
    for (const condition of TO_ASK) yield* this.where(condition);
  }

  countToAsk(): number {
    const values = { walk: this.walk, now: Date.now() };
    return TO_ASK.reduce((sum, which) => sum + this.db.count(`links where ${which}`, values), 0);
  }

  /** Offers that are still mentioned, and whose pages were read well in an earlier walk. */
  readBefore(): Generator<LinkRow> {
    return this.where("seenIn = :walk and outcome = 'read' and readIn between 1 and :walk - 1");
  }

  current(): Generator<LinkRow> {
    return this.where(`not ${IS_REPLACED}`);
  }

  offersOf({ row }: LinkRow): { listed?: RawOffer; page?: RawOffer } {
    const kept = this.db.one<Record<string, string | null>>(
      'select * from offers where link = ?',
      row,
    );
    const parsed = (text?: string | null) => (text ? (JSON.parse(text) as RawOffer) : undefined);
    return { listed: parsed(kept?.listed), page: parsed(kept?.page) };
  }

  /** Pages that could not be read because the layout changed are not to blame. */
  forgiveMisses(): void {
    this.db.run("update links set misses = 0 where outcome = 'empty'");
  }

  /** Once the catalogue has the walk, offers that it left out need not be asked after again. */
  forgetAbsent(isKept: (link: LinkRow) => boolean): void {
    this.db.atomically(() => {
      for (const link of this.where('seenIn < :walk')) {
        if (isKept(link)) continue;
        this.db.run('delete from links where rowid = ?', link.row);
        this.db.run('delete from offers where link = ?', link.row);
      }
    });
  }
}
