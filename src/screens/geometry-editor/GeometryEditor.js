import { useEffect } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Badge } from "../../components/Badge.js";
import { Button } from "../../components/Button.js";
import { Crosshair } from "../../components/Crosshair.js";
import { MagnetIcon, PencilIcon } from "../../components/icons.js";
import { MapButton } from "../../components/MapButton.js";
import { colors, shadow, sizes, typography } from "../../components/theme.js";
import {
  useDraftState,
  useShapeState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { describeError } from "../../lib/describe-error.js";
import { countVertices, formatShapeSize } from "../../lib/editing/shape.js";
import { DraftButtons } from "../form/DraftButtons.js";
import { useDraftTitle } from "../form/use-draft-title.js";
import { useBackButton } from "../hooks/use-back-button.js";
import { ControlsLayout } from "../map/ControlsLayout.js";
import { VertexToolbar } from "./VertexToolbar.js";

/** The controls for editing a draft's geometry. Without a draft, the shape is a measurement. */
export function GeometryEditor() {
  const { shapeStore } = useWorkspace();
  useCrosshairOnPoint();
  const draftType = useDraftState((state) => state.draft?.type);
  const { shape, isSnapping, isFreehand } = useShapeState();
  const canDrawFreehand =
    draftType === "note" && shape.geometryType !== "point";

  return (
    <>
      <ControlsLayout
        topBar={<EditorStatus />}
        topLeft={
          canDrawFreehand && (
            <MapButton
              icon={PencilIcon}
              label="Draw freehand"
              caption="Draw"
              isActive={isFreehand}
              onPress={shapeStore.toggleFreehand}
            />
          )
        }
        topRight={
          <MapButton
            icon={MagnetIcon}
            label={isSnapping ? "Snapping on" : "Snapping off"}
            caption={isSnapping ? "On" : "Off"}
            isActive={isSnapping}
            onPress={shapeStore.toggleSnapping}
          />
        }
        bottomBar={
          <View style={styles.bars}>
            <VertexToolbar />
            <View style={styles.buttons}>
              {draftType ? <DraftButtons /> : <DoneButton />}
            </View>
          </View>
        }
      />
      {!isFreehand && <Crosshair />}
    </>
  );
}

/** Starts a point's edit with the crosshair on it, so that a small pan and "Move here" correct it. */
function useCrosshairOnPoint() {
  const { shapeStore, viewStore } = useWorkspace();
  useEffect(() => {
    const { geometryType, paths } = shapeStore.getState().shape;
    const [center] = paths[0].positions;
    if (geometryType === "point" && center)
      viewStore.moveCamera({
        ...viewStore.getState().camera,
        center: center.slice(0, 2),
      });
  }, [shapeStore, viewStore]);
}

function DoneButton() {
  const { shapeStore } = useWorkspace();
  useBackButton(shapeStore.closeShape);
  return (
    <Button label="Done" variant="primary" onPress={shapeStore.closeShape} />
  );
}

function EditorStatus() {
  const title = useDraftTitle() ?? "Measure";
  const noteKind = useDraftState((state) => state.draft?.kind);
  const failure = useDraftState((state) => state.failure);
  const editor = useShapeState();
  const problem =
    editor.error?.message ??
    (failure && `Not saved. ${describeError(failure)}`);
  return (
    <View style={styles.status}>
      <View style={styles.heading}>
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <Text maxFontSizeMultiplier={1.4} style={styles.size}>
          {formatShapeSize(editor.shape)}
        </Text>
      </View>
      <View aria-live="polite">
        {problem ? (
          <Badge tone="danger" label={problem} />
        ) : (
          <Text maxFontSizeMultiplier={1.4} style={typography.caption}>
            {getInstruction({ ...editor, noteKind })}
          </Text>
        )}
      </View>
    </View>
  );
}

function getInstruction({ shape, selectedVertex, isFreehand, noteKind }) {
  if (isFreehand) return "Draw with one finger.";
  if (selectedVertex) return "Tap where this point belongs, or delete it.";
  if (countVertices(shape) === 0) {
    return noteKind === "text"
      ? "Tap the map to pin the text, or go on without a pin."
      : "Tap the map, or use the crosshair or GPS.";
  }
  if (shape.geometryType === "point")
    return "Drag the point, or tap where it belongs.";
  return "Tap to add. Tap a point to move or delete it.";
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  buttons: { flexGrow: 1, flexBasis: 290, padding: 4 },
  status: {
    ...shadow,
    flex: 1,
    maxWidth: sizes.sidePanelWidth,
    paddingHorizontal: 12,
    paddingVertical: 8,
    gap: 2,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: "row", gap: 8 },
  title: { ...typography.strong, flex: 1 },
  size: { ...typography.strong, color: colors.primary },
});
