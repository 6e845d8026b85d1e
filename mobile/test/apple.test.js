import { hash } from 'node:crypto';
import { refusal } from '@kvartal/shared';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { replaceTransport } from '../services/api';
import { newAccount, openApp, press, signIn, standIn } from './support/app';
import { appleSheet } from './support/phone/apple';

const testOnIos = Platform.OS === 'ios' ? test : test.skip;

async function openSignIn() {
  const signInWithApple = jest.fn((input) => standIn.connect(() => null).signInWithApple(input));
  replaceTransport((readToken) => ({ ...standIn.connect(readToken), signInWithApple }));
  await openApp('/profile');
  await press('Sign in');
  return signInWithApple;
}

async function continueWithApple(outcome) {
  appleSheet.outcome = outcome;
  await press('Continue with Apple');
}

test('Apple is offered on iOS only', async () => {
  await openSignIn();
  expect(screen.queryAllByText(/Continue with Apple/i)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

testOnIos(
  'a cancelled sheet is no error, a failed one is, and the server gets the code and the secret',
  async () => {
    const signInWithApple = await openSignIn();
    await continueWithApple('ERR_REQUEST_CANCELED');
    expect(screen.queryByText('Something went wrong')).toBeNull();
    await continueWithApple('ERR_REQUEST_UNKNOWN');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    standIn.setTrouble({
      calls: ['signInWithApple'],
      refuse: refusal('appleUnreachable'),
      times: 1,
    });
    await continueWithApple('granted');
    expect(screen.getByText('Apple cannot be reached. Try again shortly.')).toBeOnTheScreen();

    // Apple gave the name to the attempt that failed, and does not give it again.
    await continueWithApple('granted');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna');
    const [sent] = signInWithApple.mock.lastCall;
    expect(sent.authorizationCode).toBe(`code-${appleSheet.nonces.length}`);
    expect(appleSheet.nonces.at(-1)).toBe(hash('sha256', sent.nonce));
    expect(new Set(appleSheet.nonces).size).toBe(appleSheet.nonces.length);
  },
);

testOnIos('a sheet that never answers leaves the password form working', async () => {
  const account = await newAccount();
  await openSignIn();
  await continueWithApple('hang');
  await signIn(account);
  expect(screen.getByText(account.email)).toBeOnTheScreen();
});
