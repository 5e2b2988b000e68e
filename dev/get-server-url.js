import Constants from "expo-constants";
import { Platform } from "react-native";

/** Returns the URL of the development server, which runs on the same host as Metro. */
export function getServerUrl() {
  const hostname =
    Platform.OS === "web"
      ? globalThis.location.hostname
      : Constants.expoConfig.hostUri.split(":")[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
}
