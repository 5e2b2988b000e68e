import Constants from "expo-constants";
import { NativeModules, Platform } from "react-native";

/**
 * Returns the URL of the development server, which runs on the same host as Metro.
 * In a browser, the localStorage key "preview-server-url" names another one.
 */
export function getServerUrl() {
  const port = process.env.EXPO_PUBLIC_SERVER_PORT;
  if (Platform.OS === "web") {
    return (
      localStorage.getItem("preview-server-url") ??
      `http://${location.hostname}:${port}`
    );
  }
  // Only Expo Go has a hostUri. A development build knows Metro from its bundle's URL.
  const { hostUri } = Constants.expoConfig;
  const metroUrl = hostUri
    ? `http://${hostUri}`
    : NativeModules.SourceCode.getConstants().scriptURL;
  return `http://${new URL(metroUrl).hostname}:${port}`;
}
