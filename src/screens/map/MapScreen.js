import { useIsFocused, useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Panel } from "../../components/Panel.js";
import { colors } from "../../components/theme.js";
import { useApp } from "../../contexts/AppContext.js";
import {
  useDraftState,
  useShapeState,
  useViewState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { DraftForm } from "../form/DraftForm.js";
import { GeometryEditor } from "../geometry-editor/GeometryEditor.js";
import { useBackButton } from "../hooks/use-back-button.js";
import { useSensor } from "../hooks/use-sensor.js";
import { MapControls } from "./MapControls.js";
import { ChooserPanel } from "./panels/ChooserPanel.js";
import { FeaturePanel } from "./panels/FeaturePanel.js";
import { LayersPanel } from "./panels/LayersPanel.js";
import { NotePanel } from "./panels/NotePanel.js";
import { PositionPanel } from "./panels/PositionPanel.js";
import { ProjectMap } from "./ProjectMap.js";

const PANELS_BY_TYPE = {
  chooser: ChooserPanel,
  feature: FeaturePanel,
  layers: LayersPanel,
  note: NotePanel,
  position: PositionPanel,
};

/** The map, under its controls and panels or under one of the two editors. */
export function MapScreen() {
  const isFocused = useIsFocused();
  const isFormOpen = useDraftState((state) => state.draft?.step === "form");
  const hasShape = useShapeState((state) => state.shape !== null);
  useSensor(useApp().locationStore);

  return (
    <View style={styles.screen}>
      <ProjectMap isFormOpen={isFormOpen} />
      {!isFormOpen && (hasShape ? <GeometryEditor /> : <BrowsingOverlay />)}
      {/* A table row's screen shows the same draft above this one. */}
      {isFormOpen && isFocused && (
        <Panel isFullHeight>
          <DraftForm />
        </Panel>
      )}
    </View>
  );
}

function BrowsingOverlay() {
  const router = useRouter();
  const { viewStore } = useWorkspace();
  const panel = useViewState((state) => state.panel);
  const OpenPanel = PANELS_BY_TYPE[panel?.type];
  const showProjects = () => router.dismissTo("/projects");
  useBackButton(panel ? viewStore.closePanel : showProjects);

  return (
    <>
      <MapControls hasPanel={panel !== null} onBack={showProjects} />
      {panel && (
        <OpenPanel key={panel.id} {...panel} onClose={viewStore.closePanel} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.surface },
});
