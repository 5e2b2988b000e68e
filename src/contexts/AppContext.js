import { createContext, useContext } from "react";
import { useStore } from "zustand";

/** Carries the result of `openAppStores`. */
export const AppContext = createContext(null);

/** Returns the services, and the stores that exist without an account. */
export function useApp() {
  return useContext(AppContext);
}

/** Returns the ServerConfig, or null before the first sign-in. */
export function useServerConfig() {
  return useStore(useApp().sessionStore, (state) => state.serverConfig);
}
