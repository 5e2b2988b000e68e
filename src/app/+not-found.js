import { Redirect } from "expo-router";

/** Sends an unknown link to the start. */
export default function NotFoundRoute() {
  return <Redirect href="/" />;
}
