import { useRouter } from "expo-router";

/** Returns a function that leaves the screen. One opened by a link has no history, and goes to the start. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
