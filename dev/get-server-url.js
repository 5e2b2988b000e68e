import Constants from "expo-constants";
import { Platform } from "react-native";

/**
 * Returns the URL of the development server, which runs on the same host as Metro.
 * In a browser, the localStorage key "preview-server-url" names another one.
 */
export function getServerUrl() {
  const port = process.env.EXPO_PUBLIC_SERVER_PORT;
  if (Platform.OS !== "web")
    return `http://${Constants.expoConfig.hostUri.split(":")[0]}:${port}`;
  return (
    localStorage.getItem("preview-server-url") ??
    `http://${location.hostname}:${port}`
  );
}
