import { isRefusal, Refusal } from '@kvartal/shared';
import { BACKEND_ADDRESS } from './backend-address';
import { noteReachable } from './connectivity';
import { createHttpClient, UnreachableError, type AppApi, type TokenSource } from './http-client';

interface SessionLink {
  readToken: TokenSource;
  /** Asks the user to sign in again; true once the same account has. */
  renew(refusedToken: string): Promise<boolean>;
  onAccountDeleted?: () => void;
}

type ApiCall = (...args: unknown[]) => Promise<unknown>;

let session: SessionLink = { readToken: () => null, renew: () => Promise.resolve(false) };
const readToken = () => session.readToken();
let transport = createHttpClient(BACKEND_ADDRESS, readToken);

export function linkSession(link: SessionLink): void {
  session = link;
}

/** Puts another implementation, such as the in-memory stand-in, behind `api`. */
export function replaceTransport(connect: (readToken: TokenSource) => AppApi): void {
  transport = connect(readToken);
}

async function attempt(name: keyof AppApi, args: unknown[]): Promise<unknown> {
  try {
    const answer = await (transport[name] as ApiCall)(...args);
    noteReachable(true);
    return answer;
  } catch (error) {
    if (error instanceof UnreachableError) noteReachable(false);
    if (error instanceof Refusal) noteReachable(true);
    throw error;
  }
}

/** A call that meets an expired session waits for a new sign-in, then runs once more. */
async function call(name: keyof AppApi, args: unknown[]): Promise<unknown> {
  const token = readToken();
  try {
    return await attempt(name, args);
  } catch (error) {
    const expired = token && error instanceof Refusal && error.code === 'unauthenticated';
    if (!expired || name === 'signOut') throw error;
    if (isRefusal(error, 'accountDeleted')) {
      if (readToken() === token) session.onAccountDeleted?.();
    } else if (await session.renew(token)) return attempt(name, args);
    throw error;
  }
}

function apiOver(run: typeof call): AppApi {
  const names = Object.keys(transport) as (keyof AppApi)[];
  return Object.fromEntries(
    names.map((name) => [name, (...args: unknown[]) => run(name, args)]),
  ) as unknown as AppApi;
}

export const api = apiOver(call);

/** For work with nobody at the screen: an expired session fails instead of waiting for Sign in. */
export const unattendedApi = apiOver(attempt);
