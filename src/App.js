import { ExpoRoot } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { colors } from "./components/theme.js";
import { AppContext } from "./contexts/AppContext.js";
import { StartupErrorScreen } from "./screens/StartupErrorScreen.js";
import { openAppStores } from "./stores/open-app-stores.js";

/**
 * The app's root.
 *
 * @param {object} props
 * @param {object} props.services From `createDeviceServices`, or stand-ins with the same methods.
 * @param {Function} [props.routeContext] The route modules. Absent: Metro's listing of ./app.
 */
export function App({ services, routeContext = require.context("./app") }) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ app, error }, setStartup] = useState({});

  useEffect(() => {
    const opening = openAppStores(services).then(
      (openedApp) => ({ app: openedApp }),
      (startupError) => ({ error: startupError }),
    );
    opening.then(setStartup);
    return () => {
      opening.then((startup) =>
        startup.app?.sessionStore.getState().projectsStore?.closeAll(),
      );
    };
  }, [services, attemptCount]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      {error && (
        <StartupErrorScreen
          error={error}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      )}
      {app && (
        <AppContext value={app}>
          <ExpoRoot context={routeContext} />
        </AppContext>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
