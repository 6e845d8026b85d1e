import {
  appleSignInSchema,
  passwordResetSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
} from '@kvartal/shared';
import { createAppleSignIn } from '../../services/accounts/apple.ts';
import { resetPassword, signIn, signUp } from '../../services/accounts/passwords.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { whenCreated } from './shapes.ts';

const config = RATE_TIERS.credentials;
const response = { 200: signedInSchema };

export const authRouter: Router = async (app, { context }) => {
  const { store } = context;
  const signInWithApple = createAppleSignIn(context);

  app.post(
    '/auth/signup',
    { config, schema: { body: signUpSchema, response: { 201: signedInSchema } } },
    ({ body }, reply) => whenCreated(reply, signUp(store, body)),
  );
  app.post('/auth/signin', { config, schema: { body: signInSchema, response } }, ({ body }) =>
    signIn(store, body),
  );
  app.post('/auth/apple', { config, schema: { body: appleSignInSchema, response } }, ({ body }) =>
    signInWithApple(body),
  );
  app.post('/auth/reset', { config, schema: { body: passwordResetSchema, response } }, ({ body }) =>
    resetPassword(store, body),
  );
};
