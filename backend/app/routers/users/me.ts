import {
  deviceTokenSchema,
  passwordChangeSchema,
  profileChangeSchema,
  userProfileSchema,
} from '@kvartal/shared';
import { deleteAccount } from '../../services/account-deletion.ts';
import { changePassword } from '../../services/accounts/passwords.ts';
import { changeProfile } from '../../services/accounts/profile.ts';
import { registerDevice, signOut } from '../../services/accounts/sessions.ts';
import { admitOnly, callerOf } from '../access.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { NO_CONTENT, whenDone } from './shapes.ts';

const config = RATE_TIERS.writing;
const response = { 200: userProfileSchema };

export const meRouter: Router = async (app, { context }) => {
  const { store } = context;
  admitOnly('users', app, store);

  app.get('/me', { schema: { response } }, (request) => callerOf(request));
  app.patch('/me', { config, schema: { body: profileChangeSchema, response } }, (request) =>
    changeProfile(store, callerOf(request), request.body),
  );
  app.delete('/me', { config, schema: { response: NO_CONTENT } }, (request, reply) =>
    whenDone(reply, deleteAccount(context, callerOf(request))),
  );
  app.post(
    '/me/password',
    {
      config: RATE_TIERS.credentials,
      schema: { body: passwordChangeSchema, response: NO_CONTENT },
    },
    (request, reply) => whenDone(reply, changePassword(store, callerOf(request), request.body)),
  );
  app.put(
    '/me/device',
    { config, schema: { body: deviceTokenSchema, response: NO_CONTENT } },
    (request, reply) => whenDone(reply, registerDevice(store, callerOf(request), request.body)),
  );
  app.post('/auth/signout', { config, schema: { response: NO_CONTENT } }, (request, reply) =>
    whenDone(reply, signOut(store, callerOf(request))),
  );
};
