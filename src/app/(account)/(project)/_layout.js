import { Redirect, Stack } from "expo-router";
import { useStore } from "zustand";

import { useProjectsStore } from "../../../contexts/ProjectsContext.js";
import { WorkspaceContext } from "../../../contexts/WorkspaceContext.js";

/** Provides the open project. */
export default function ProjectLayout() {
  const workspace = useStore(useProjectsStore(), (state) => state.workspace);
  if (!workspace) return <Redirect href="/projects" />;
  return (
    <WorkspaceContext value={workspace}>
      <Stack screenOptions={{ headerShown: false }} />
    </WorkspaceContext>
  );
}
