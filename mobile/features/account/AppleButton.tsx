import { appleSignInSchema } from '@kvartal/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle as ButtonStyle,
  AppleAuthenticationButtonType as ButtonType,
  AppleAuthenticationScope as Scope,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform, StyleSheet } from 'react-native';
import { FormFailure } from '@/components/form';
import { size, useAppTheme } from '@/constants';
import { api } from '@/services/api';
import { signInBy } from '@/stores/session';

const MAX_NAME_LENGTH = appleSignInSchema.shape.displayName.unwrap().maxLength ?? undefined;

/** Apple gives the name once, at the first sign-in, so it must outlast an attempt that fails. */
let given: { user: string; name: string } | undefined;

async function signInThroughApple(): Promise<void> {
  const nonce = randomUUID();
  const { user, identityToken, authorizationCode, fullName } = await signInAsync({
    // Apple copies this into the token as it is, so it gets the hash and only the server the secret.
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    requestedScopes: [Scope.FULL_NAME, Scope.EMAIL],
  });
  if (!identityToken) throw new Error('Apple gave no identity token');
  const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
  if (name || given?.user !== user) given = { user, name };
  const proof = { identityToken, nonce, authorizationCode: authorizationCode ?? undefined };
  await signInBy(
    api.signInWithApple({ ...proof, displayName: given.name.slice(0, MAX_NAME_LENGTH) }),
  );
}

const wasCancelled = (error: Error) => 'code' in error && error.code === 'ERR_REQUEST_CANCELED';

export function AppleButton() {
  const { scheme } = useAppTheme();
  const { data: available } = useQuery({
    queryKey: ['apple-sign-in'],
    queryFn: isAvailableAsync,
    enabled: Platform.OS === 'ios',
  });
  const { mutate, error, isPending } = useMutation({ mutationFn: signInThroughApple });
  if (!available) return null;
  return (
    <>
      <AppleAuthenticationButton
        buttonType={ButtonType.CONTINUE}
        buttonStyle={scheme === 'dark' ? ButtonStyle.WHITE : ButtonStyle.BLACK}
        cornerRadius={size.button / 2}
        style={styles.button}
        onPress={() => isPending || mutate()}
      />
      {error && !wasCancelled(error) && <FormFailure error={error} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { height: size.button } });
