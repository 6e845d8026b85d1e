// The native half of expo-apple-authentication. A failure rejects with its Swift exception's code,
// each grant brings a new one-time code, and only the first brings the name.

/** `outcome` is 'granted', 'hang' or an error's code. */
export const appleSheet = { outcome: 'granted', nonces: [], hasGivenName: false };

export const nativeModule = {
  isAvailableAsync: async () => true,
  async requestAsync({ nonce }) {
    const { outcome, nonces, hasGivenName } = appleSheet;
    nonces.push(nonce);
    if (outcome === 'hang') return new Promise(() => {});
    if (outcome !== 'granted') throw Object.assign(new Error(outcome), { code: outcome });
    appleSheet.hasGivenName = true;
    return {
      user: '001.anna',
      identityToken: 'identity',
      authorizationCode: `code-${nonces.length}`,
      fullName: { givenName: hasGivenName ? null : 'Anna', familyName: null },
    };
  },
};
