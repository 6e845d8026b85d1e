import {
  DEFAULT_QUERY,
  errorEnvelopeSchema,
  Refusal,
  toQueryString,
  travelQueryString,
  type CatalogueApi,
  type CatalogueQuery,
} from '@kvartal/shared';

export type AppApi = CatalogueApi<AbortSignal, Blob>;
export type TokenSource = () => string | null;

/** No answer came from the backend: no network, a time-out, or something else answered for it. */
export class UnreachableError extends Error {}

const TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 180_000;

interface Call {
  json?: unknown;
  form?: FormData;
  signal?: AbortSignal;
  /** In place of the session's. */
  token?: string;
}

const escape = encodeURIComponent;

function withQuery(
  path: string,
  query: CatalogueQuery,
  extra: Record<string, string | number | undefined> = {},
) {
  const pairs = Object.entries(extra).map(([name, value]) =>
    value === undefined ? '' : `${name}=${escape(value)}`,
  );
  return `${path}?${[toQueryString(query), ...pairs].filter(Boolean).join('&')}`;
}

export function createHttpClient(baseUrl: string, readToken: TokenSource): AppApi {
  async function exchange(method: string, path: string, call: Call) {
    const { json, form, signal, token = readToken() } = call;
    const timeout = AbortSignal.timeout(form ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(json !== undefined && { 'content-type': 'application/json' }),
        },
        body: json === undefined ? form : JSON.stringify(json),
        signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
      });
      const text = await response.text();
      // Android gives a reply that was cut as the text read so far, so only a 204 may be empty.
      const body = response.status === 204 ? undefined : (JSON.parse(text) as unknown);
      return { ok: response.ok, body };
    } catch (cause) {
      if (signal?.aborted) throw cause;
      throw new UnreachableError('The server did not answer', { cause });
    }
  }

  async function send<Answer>(method: string, path: string, call: Call = {}): Promise<Answer> {
    const { ok, body } = await exchange(method, path, call);
    if (ok) return body as Answer;
    const envelope = errorEnvelopeSchema.safeParse(body).data;
    if (!envelope) throw new UnreachableError('A gateway answered in place of the server');
    throw Refusal.fromEnvelope(envelope);
  }

  const get = <Answer>(path: string, signal?: AbortSignal) => send<Answer>('GET', path, { signal });
  const post = <Answer>(path: string, json?: unknown) => send<Answer>('POST', path, { json });

  return {
    info: (signal) => get('/info', signal),
    search: (query, page, signal) => get(withQuery('/listings', query, { ...page }), signal),
    count: (query, signal) => get(withQuery('/listings/count', query), signal),
    facets: ({ dealType, types }, signal) =>
      get(withQuery('/listings/facets', { ...DEFAULT_QUERY, dealType, types }), signal),
    clusters: (query, zoom, signal) => get(withQuery('/clusters', query, { zoom }), signal),
    listing: (id, signal) => get(`/listings/${escape(id)}`, signal),
    geocode: (text, signal) => get(`/geocode?q=${escape(text)}`, signal),
    placeNames: (text, signal) => get(`/places?q=${escape(text)}`, signal),
    travel: (from, to, signal) => get(`/travel?${travelQueryString(from, to)}`, signal),
    basemap: (signal) => get('/basemap', signal),

    signUp: (input) => post('/auth/signup', input),
    signIn: (input) => post('/auth/signin', input),
    signInWithApple: (input) => post('/auth/apple', input),
    resetPassword: (input) => post('/auth/reset', input),
    signOut: (token) => send('POST', '/auth/signout', { token }),

    profile: (signal) => get('/me', signal),
    changeProfile: (json) => send('PATCH', '/me', { json }),
    changePassword: (input) => post('/me/password', input),
    registerDevice: (json) => send('PUT', '/me/device', { json }),
    deleteAccount: () => send('DELETE', '/me'),

    favourites: (signal) => get('/me/favourites', signal),
    favouriteDetails: (ids, signal) =>
      get(`/me/favourites/details?ids=${ids.map(escape).join()}`, signal),
    addFavourite: (listingId, json) => send('PUT', `/me/favourites/${escape(listingId)}`, { json }),
    removeFavourite: (listingId) => send('DELETE', `/me/favourites/${escape(listingId)}`),

    savedSearches: (signal) => get('/me/searches', signal),
    saveSearch: (search) => post('/me/searches', search),
    openSearch: (id) => post(`/me/searches/${escape(id)}/open`),
    deleteSearch: (id) => send('DELETE', `/me/searches/${escape(id)}`),

    ownListings: (signal) => get('/me/listings', signal),
    createListing: (json, signal) => send('POST', '/listings', { json, signal }),
    changeListing: (id, json, signal) => send('PATCH', `/listings/${escape(id)}`, { json, signal }),
    moveListing: (id, move) => post(`/listings/${escape(id)}/${move}`),
    deleteListing: (id) => send('DELETE', `/listings/${escape(id)}`),
    uploadPhoto(id, photo, options, signal) {
      const form = new FormData();
      form.append('photo', photo, 'photo');
      return send(
        'POST',
        `/listings/${escape(id)}/photos${options?.staged ? '?staged=true' : ''}`,
        { form, signal },
      );
    },

    report: (listingId, input) => post(`/listings/${escape(listingId)}/reports`, input),
    splitOffer: (listingId, offerId) =>
      post(`/moderation/listings/${escape(listingId)}/offers/${escape(offerId)}/split`),
    openReports: (signal) => get('/moderation/reports', signal),
    hiddenListings: (signal) => get('/moderation/hidden', signal),
    moderate: (listingId, action, reportIds) =>
      post(`/moderation/listings/${escape(listingId)}/${action}`, { reportIds }),
  };
}
