import { Stack } from "expo-router";
import { useStore } from "zustand";

import { useApp } from "../contexts/AppContext.js";
import { FeedbackHost } from "../screens/FeedbackHost.js";

export { RenderErrorScreen as ErrorBoundary } from "../screens/RenderErrorScreen.js";

/** Shows the account's screens, or Sign-in while there is no account. */
export default function RootLayout() {
  const isSignedIn = useStore(
    useApp().sessionStore,
    (state) => state.projectsStore !== null,
  );
  return (
    <FeedbackHost>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </FeedbackHost>
  );
}
