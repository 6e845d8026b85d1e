import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** What an answer said of its body, kept to ask next time whether the body has changed. */
export interface Receipt {
  conditions: Record<string, string>;
  linkHeader?: string;
  totalHeader?: string;
  charset?: string;
  /** Nothing but a closed connection marked its end. */
  mayBeCutOff: boolean;
}

const receiptPathOf = (path: string) => `${path}.json`;

/** A source's downloads. A copy has a receipt, and is used again, only once it has been read well. */
export class DownloadCache {
  private readonly fetched = new Map<string, Receipt>();

  constructor(private readonly folder: string) {}

  pathOf(url: URL): string {
    return join(this.folder, hash('sha1', url.href));
  }

  async receiptOf(path: string): Promise<Receipt | null> {
    const receiptPath = receiptPathOf(path);
    if (!existsSync(path) || !existsSync(receiptPath)) return null;
    // A power cut can leave the receipt empty.
    return JSON.parse((await readFile(receiptPath, 'utf8')) || 'null') as Receipt | null;
  }

  /** Before a copy is written over. */
  forget(path: string): Promise<void> {
    return rm(receiptPathOf(path), { force: true });
  }

  add(path: string, receipt: Receipt): void {
    this.fetched.set(path, receipt);
  }

  /** After a run that applied. A copy with neither an ETag nor a date is of no further use. */
  async keepFetched(): Promise<void> {
    const kept = new Set<string>();
    for (const [path, receipt] of this.fetched) {
      if (Object.keys(receipt.conditions).length === 0) continue;
      await writeFile(receiptPathOf(path), JSON.stringify(receipt), { mode: 0o600 });
      kept.add(path).add(receiptPathOf(path));
    }
    await this.deleteUnless((path) => kept.has(path));
  }

  /** After a failure to fetch, which says nothing against the copies of earlier runs. */
  keepEarlier(): Promise<void> {
    return this.deleteUnless((path) => path.endsWith('.json') || existsSync(receiptPathOf(path)));
  }

  /** After a run that did not apply, since any copy may be the cause. */
  keepNone(): Promise<void> {
    return this.deleteUnless(() => false);
  }

  private async deleteUnless(isKept: (path: string) => boolean): Promise<void> {
    if (!existsSync(this.folder)) return;
    for (const name of await readdir(this.folder)) {
      const path = join(this.folder, name);
      if (!isKept(path)) await rm(path, { recursive: true });
    }
  }
}
