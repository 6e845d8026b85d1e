import { DEFAULT_QUERY } from '@kvartal/shared';
import { onTestFinished } from 'vitest';
import { createHttpClient } from '../../../mobile/services/http-client.ts';
import { issueResetCode, setModerator } from '../../app/services/accounts/operator.ts';
import { emptyConfig, startServer } from '../support/store.ts';
import { FLAT, newEmail, PASSWORD } from './samples.ts';

/** The people who use a backend, each with the app's calls under their own session. */
export function peopleOf({ connect, makeModerator, ...backend }) {
  const guest = connect(() => null);
  const withToken = (token) => connect(() => token);

  async function user(email = newEmail()) {
    const { token, user } = await guest.signUp({ email, password: PASSWORD });
    const api = withToken(token);
    const draft = (fields = {}) => api.createListing({ ...FLAT, ...fields });
    const publish = async (fields = {}) => api.moveListing((await draft(fields)).id, 'publish');
    return { ...api, id: user.id, email, token, draft, publish };
  }

  return {
    ...backend,
    guest,
    withToken,
    user,
    async moderator() {
      const person = await user();
      await makeModerator(person.email);
      return person;
    },
    async found(query = {}) {
      const { items } = await guest.search({ ...DEFAULT_QUERY, ...query }, { limit: 100 });
      return items.map(({ id }) => id);
    },
  };
}

/** The real server on a loopback port, reached through the app's own HTTP client. */
export async function serve(config, cleanUp = onTestFinished) {
  const server = await startServer(config ?? (await emptyConfig({}, cleanUp)), cleanUp);
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  return peopleOf({
    ...server,
    origin,
    connect: (readToken) => createHttpClient(origin, readToken),
    makeModerator: (email) => setModerator(server.store, email, true),
    issueResetCode: (email) => issueResetCode(server.store, email),
  });
}
