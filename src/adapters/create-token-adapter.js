import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "fieldpeg.session";

/** Creates the service that keeps the session token in the keychain or keystore. */
export function createTokenAdapter() {
  return {
    // An Android read throws once the keystore key is invalidated. That is an expired sign-in.
    readSecret: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),
    writeSecret: (text) =>
      SecureStore.setItemAsync(TOKEN_KEY, text, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    removeSecret: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  };
}
