import { useWindowDimensions } from "react-native";

import { sizes } from "./theme.js";

/** Returns the width of the map's side panel, or 0 in a window where panels are bottom sheets. */
export function useSidePanelWidth() {
  const { width, height } = useWindowDimensions();
  const hasSidePanel = width >= sizes.sidePanelMinWindowWidth || width > height;
  return hasSidePanel
    ? Math.min(sizes.sidePanelWidth, Math.round(width * 0.58))
    : 0;
}
