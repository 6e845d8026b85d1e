// A source is fetched to local files before its run waits for the lock, so a slow one holds up no other.
import { OperatorError } from '../../core/operator-error.ts';
import type { ProgressListener } from '../../core/progress.ts';
import type { FeedInput } from '../formats/index.ts';

/** Why a site should be left alone for a while. */
export interface Refusal {
  /** It refused the collector, as with a captcha. */
  blocked?: boolean;
  /** No scheduled run asks again before this time. */
  retryAt?: number;
}

/** What a source showed. Reading it needs no network. */
export interface Snapshot {
  inputs: AsyncIterable<FeedInput> | Iterable<FeedInput>;
  /** False if some of the stock may be left out, so that absence ends nothing. */
  whole: boolean;
  /** Why it is not whole, for the operator. */
  gap?: string;
  /** How many offers the source says that it has. */
  statedTotal?: number;
  /** Why fetching stopped early, if the site refused the collector. The inputs still apply. */
  blocked?: string;
  retryAt?: Refusal['retryAt'];
  /** Why nothing of it may be applied, if the fetcher itself doubts it. */
  held?: string;
  /** Called once the run is over, to delete or keep the files. */
  close?(applied: boolean): Promise<void>;
}

export interface FetchContext {
  /** The source's own, which no one else uses meanwhile. What is left there is there next time. */
  folder: string;
  onProgress: ProgressListener;
}

/** Each kind of source is one of these. If it throws, the run fails. */
export type Fetcher = (context: FetchContext) => Promise<Snapshot>;

/** Nothing was fetched, and the site should not be asked again at once. */
export class FetchRefused extends OperatorError {
  constructor(
    message: string,
    readonly refusal: Refusal,
  ) {
    super(message);
  }
}
