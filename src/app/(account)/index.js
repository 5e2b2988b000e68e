import { Redirect } from "expo-router";
import { useStore } from "zustand";

import { useProjectsStore } from "../../contexts/ProjectsContext.js";

/** Lands a returning user on the last map. */
export default function IndexRoute() {
  const hasWorkspace = useStore(
    useProjectsStore(),
    (state) => state.workspace !== null,
  );
  return <Redirect href={hasWorkspace ? "/map" : "/projects"} />;
}
