import { Stack } from "expo-router";
import { useStore } from "zustand";

import { useApp } from "../../contexts/AppContext.js";
import { ProjectsContext } from "../../contexts/ProjectsContext.js";

/** Provides the signed-in account's projects. */
export default function AccountLayout() {
  const projectsStore = useStore(
    useApp().sessionStore,
    (state) => state.projectsStore,
  );
  if (!projectsStore) return null;
  return (
    <ProjectsContext value={projectsStore}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        {/* iOS's back swipe would compete with panning the map. */}
        <Stack.Screen name="(project)" options={{ gestureEnabled: false }} />
      </Stack>
    </ProjectsContext>
  );
}
