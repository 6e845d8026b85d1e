// The searches of one walk, and how far each has got.
import type { PriceParameters } from '../../portals/reader.ts';
import type { Walk } from './walk.ts';

/** One reading of a search, from its first page on. */
interface Pass {
  number: number;
  pages: number;
  /** Places on its pages, with any offer that came twice. */
  places: number;
  lastPageSize: number;
  /** The total changed or an offer came twice, so others may have slipped to a page already read. */
  hasMoved: boolean;
  /** Offers that no earlier pass met. */
  found: number;
}

export interface Search {
  id: number;
  /** The search of `start` that this is a part of, or its own id. */
  root: number;
  url: string;
  next: string;
  /** How to split it, which its first page tells. */
  splitting?: { url: string; parameters: PriceParameters };
  /** The highest that any of its pages stated. */
  total?: number;
  pageSize: number;
  /** Distinct offers, over all passes. */
  met: number;
  pass: Pass;
}

export const newPass = (number: number): Pass => ({
  number,
  pages: 0,
  places: 0,
  lastPageSize: 0,
  hasMoved: false,
  found: 0,
});

export function saveSearch({ db }: Walk, search: Search, isOpen: boolean): void {
  const values = [search.id, search.root, Number(isOpen), JSON.stringify(search)];
  db.run('insert or replace into searches values (?, ?, ?, ?)', ...values);
}

export function addSearch(walk: Walk, url: string, root?: number): void {
  const id = walk.db.lastRow('searches') + 1;
  saveSearch(
    walk,
    { id, root: root ?? id, url, next: url, pageSize: 0, met: 0, pass: newPass(1) },
    true,
  );
}

export function searchesWhere({ db }: Walk, condition: string, ...values: number[]): Search[] {
  const rows = db.all<{ progress: string }>(
    `select progress from searches where ${condition}`,
    ...values,
  );
  return rows.map(({ progress }) => JSON.parse(progress) as Search);
}
