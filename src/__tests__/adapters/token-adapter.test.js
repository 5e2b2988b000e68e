import * as SecureStore from "expo-secure-store";

import { createTokenAdapter } from "../../adapters/create-token-adapter.js";

jest.mock("expo-secure-store");

test("a read that throws counts as no token", async () => {
  SecureStore.getItemAsync.mockRejectedValue(
    new Error("Could not decrypt the value"),
  );
  expect(await createTokenAdapter().readSecret()).toBeNull();
});

test("the key has only the characters that SecureStore allows", async () => {
  await createTokenAdapter().writeSecret("token");
  expect(SecureStore.setItemAsync.mock.lastCall[0]).toMatch(/^[\w.-]+$/);
});
