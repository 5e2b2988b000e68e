import { createContext, useContext } from "react";

/** Carries the projects store of the signed-in account. */
export const ProjectsContext = createContext(null);

/** Returns the projects store of the signed-in account. */
export function useProjectsStore() {
  return useContext(ProjectsContext);
}
