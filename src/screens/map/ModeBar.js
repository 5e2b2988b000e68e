import { StyleSheet, View } from "react-native";

import { GEOMETRY_ICONS } from "../../components/geometry-icons.js";
import {
  CirclePlusIcon,
  ClipboardPenIcon,
  EyeIcon,
  SplineIcon,
} from "../../components/icons.js";
import { colors } from "../../components/theme.js";
import { Toolbar } from "../../components/Toolbar.js";
import { ToolButton } from "../../components/ToolButton.js";
import { useApp } from "../../contexts/AppContext.js";
import { useViewState, useWorkspace } from "../../contexts/WorkspaceContext.js";
import { canAddFeature } from "../../lib/editing/edit-permissions.js";

const MODES = [
  { mode: "view", label: "View", icon: EyeIcon },
  { mode: "geometry", label: "Geometry edit", icon: SplineIcon },
  { mode: "attribute", label: "Attribute edit", icon: ClipboardPenIcon },
];

/** The toggle that decides what a tap on a feature opens, and Add. */
export function ModeBar() {
  const { feedbackStore } = useApp();
  const { manifest, viewStore, draftStore } = useWorkspace();
  const selectedMode = useViewState((state) => state.mode);

  async function chooseLayer() {
    const layers = manifest.layers.filter(canAddFeature);
    if (layers.length === 1) return layers[0];
    if (layers.length === 0) {
      return feedbackStore.showMessage({
        title: "No layer takes new features",
        message:
          "Use the Notebook to mark something, or ask your GIS office to make a layer editable.",
      });
    }
    const choices = layers.map((layer) => ({
      value: layer,
      label: layer.name,
      icon: GEOMETRY_ICONS[layer.geometryType],
    }));
    return feedbackStore.askUser({ title: "Add to layer", choices });
  }

  async function addFeature() {
    const layer = await chooseLayer();
    if (!layer) return;
    viewStore.closePanel();
    viewStore.setLayerVisibility(layer.id, true);
    draftStore.startDraft({
      type: "feature",
      layerId: layer.id,
      step: layer.geometryType === "none" ? "form" : "geometry",
    });
  }

  return (
    <Toolbar>
      <Toolbar role="radiogroup" aria-label="Mode" style={styles.modes}>
        {MODES.map(({ mode, label, icon }) => (
          <ToolButton
            key={mode}
            icon={icon}
            label={label}
            isSelected={mode === selectedMode}
            onPress={() => viewStore.setMode(mode)}
          />
        ))}
      </Toolbar>
      <View style={styles.divider} />
      <ToolButton icon={CirclePlusIcon} label="Add" onPress={addFeature} />
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  modes: { flexGrow: 3, flexShrink: 1 },
  divider: {
    width: 1,
    marginHorizontal: 4,
    marginVertical: 8,
    backgroundColor: colors.divider,
  },
});
