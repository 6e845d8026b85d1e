import { DEFAULT_QUERY } from '@kvartal/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { emptyConfig, startServer } from '../support/store.ts';
import { serve } from './people.ts';
import { FLAT, newEmail, PASSWORD, picture } from './samples.ts';

const ROLES = ['guest', 'stranger', 'owner', 'moderator'];
const anyone = (status) => [status, status, status, status];
const signedIn = (status) => [401, status, status, status];
const ownerOnly = (status, others) => [401, others, status, others];
const moderatorOnly = (status) => [401, 403, 403, status];

const photo = new Blob([await picture().png().toBuffer()]);

function photoForm() {
  const form = new FormData();
  form.append('photo', photo);
  return form;
}

/**
 * Every route, with the status that each of ROLES gets. `:id` is a listing of the owner's, active
 * unless `state` says otherwise, or their saved search.
 */
const ROUTES = [
  ['GET /health', anyone(200)],
  ['GET /health/ready', anyone(200)],
  ['GET /health/collector', anyone(200)],
  ['GET /info', anyone(200)],
  ['GET /openapi.json', anyone(200)],
  ['GET /listings', anyone(200)],
  ['GET /listings/count', anyone(200)],
  ['GET /listings/facets', anyone(200)],
  ['GET /clusters', anyone(200), { query: 'zoom=10' }],
  ['GET /geocode', anyone(200), { query: 'q=a' }],
  ['GET /places', anyone(200), { query: 'q=a' }],
  ['GET /travel', anyone(200), { query: 'from=55.75,37.61' }],
  ['GET /basemap', anyone(200)],
  ['GET /.well-known/apple-app-site-association', anyone(200)],
  ['GET /.well-known/assetlinks.json', anyone(200)],
  ['GET /photos/:id/:name', anyone(200)],
  ['GET /photos/:id/:name', [404, 404, 200, 200], { state: 'hidden' }],

  ['POST /auth/signup', anyone(201), { body: () => ({ email: newEmail(), password: PASSWORD }) }],
  ['POST /auth/signin', anyone(200), { body: ({ email }) => ({ email, password: PASSWORD }) }],
  [
    'POST /auth/apple',
    anyone(403),
    { body: () => ({ identityToken: 'none is set up', nonce: 'n'.repeat(32) }) },
  ],
  [
    'POST /auth/reset',
    anyone(401),
    { body: ({ email }) => ({ email, code: '0', newPassword: PASSWORD }) },
  ],
  ['POST /auth/signout', signedIn(204)],

  ['GET /me', signedIn(200)],
  ['PATCH /me', signedIn(200), { body: () => ({}) }],
  ['DELETE /me', signedIn(204)],
  [
    'POST /me/password',
    signedIn(204),
    { body: () => ({ currentPassword: PASSWORD, newPassword: PASSWORD }) },
  ],
  ['PUT /me/device', signedIn(204), { body: () => ({ platform: 'ios', token: 'device' }) }],
  ['GET /me/favourites', signedIn(200)],
  ['GET /me/favourites/details', signedIn(200), { query: 'ids=1' }],
  ['PUT /me/favourites/:id', signedIn(200)],
  ['PUT /me/favourites/:id', [401, 404, 200, 200], { state: 'hidden' }],
  ['DELETE /me/favourites/:id', signedIn(204)],
  ['GET /me/searches', signedIn(200)],
  ['POST /me/searches', signedIn(201), { body: () => ({ name: 'All', query: {} }) }],
  ['POST /me/searches/:id/open', ownerOnly(200, 404)],
  ['DELETE /me/searches/:id', ownerOnly(204, 404)],

  ['GET /me/listings', signedIn(200)],
  ['POST /listings', signedIn(201), { body: () => FLAT }],
  ['GET /listings/:id', anyone(200)],
  ['GET /listings/:id', anyone(200), { state: 'paused' }],
  ['GET /listings/:id', [404, 404, 200, 404], { state: 'draft' }],
  ['GET /listings/:id', [404, 404, 200, 200], { state: 'hidden' }],
  ['PATCH /listings/:id', ownerOnly(200, 403), { body: () => ({ rooms: 3 }) }],
  ['DELETE /listings/:id', ownerOnly(204, 403)],
  ['POST /listings/:id/publish', ownerOnly(200, 404), { state: 'draft' }],
  ['POST /listings/:id/pause', ownerOnly(200, 403)],
  ['POST /listings/:id/resume', ownerOnly(200, 403), { state: 'paused' }],
  ['POST /listings/:id/photos', ownerOnly(201, 403), { body: photoForm }],

  ['POST /listings/:id/reports', signedIn(201), { body: () => ({ reason: 'fake' }) }],
  ['GET /moderation/reports', moderatorOnly(200)],
  ['POST /moderation/listings/:id/hide', moderatorOnly(204)],
  ['POST /moderation/listings/:id/offers/:offerId/split', moderatorOnly(404)],
  ['GET /moderation/hidden', moderatorOnly(200)],
  ['POST /moderation/listings/:id/unhide', moderatorOnly(204), { state: 'hidden' }],
  ['POST /moderation/listings/:id/reopen', moderatorOnly(204)],
  ['POST /moderation/listings/:id/dismiss', moderatorOnly(204)],
].map(([route, statuses, options]) => ({ route, statuses, state: 'active', ...options }));

/** The web build is public files, and whether there is one depends on the checkout. */
const withoutWebApp = async (cleanUp) => ({
  ...(await emptyConfig({}, cleanUp)),
  webDir: '/absent',
});

let world;
const cleanUps = [];
beforeAll(async () => {
  const cleanUp = (step) => cleanUps.unshift(step);
  world = await serve(await withoutWebApp(cleanUp), cleanUp);
});
afterAll(async () => {
  for (const step of cleanUps) await step();
});

async function pathFor(pattern, state, { owner, moderator }) {
  if (!pattern.includes(':id')) return pattern;
  if (pattern.startsWith('/me/searches')) {
    return pattern.replace(
      ':id',
      (await owner.saveSearch({ name: 'All', query: DEFAULT_QUERY })).id,
    );
  }
  const { id } = await (state === 'draft' ? owner.draft() : owner.publish());
  if (state === 'paused') await owner.moveListing(id, 'pause');
  if (state === 'hidden') await moderator.moderate(id, 'hide');
  return pattern.includes(':name')
    ? (await owner.uploadPhoto(id, photo)).url
    : pattern.replace(':id', id);
}

test.each(ROUTES)(
  '$route ($state) answers $statuses',
  async ({ route, statuses, state, query = '', body }) => {
    const [method, pattern] = route.split(' ');
    const [stranger, owner, moderator] = await Promise.all([
      world.user(),
      world.user(),
      world.moderator(),
    ]);
    const people = { stranger, owner, moderator };
    const answers = [];
    for (const role of ROLES) {
      const content = body?.(owner);
      const isJson = !(content instanceof FormData);
      const response = await fetch(
        `${world.origin}${await pathFor(pattern, state, people)}?${query}`,
        {
          method,
          headers: {
            ...(people[role] && { authorization: `Bearer ${people[role].token}` }),
            ...(isJson && { 'content-type': 'application/json' }),
          },
          body: isJson ? JSON.stringify(content) : content,
        },
      );
      await response.arrayBuffer();
      answers.push(response.status);
    }
    expect(answers).toEqual(statuses);
  },
);

test('the table has a row for every route of the server, and for no other', async () => {
  const { app } = await startServer(await withoutWebApp());
  const served = new Set();
  app.addHook('onRoute', ({ method, url }) => {
    // Fastify derives each HEAD route, guards included, from its GET.
    for (const verb of [method].flat()) if (verb !== 'HEAD') served.add(`${verb} ${url}`);
  });
  await app.ready();
  expect(served).toEqual(new Set(ROUTES.map(({ route }) => route)));
});
