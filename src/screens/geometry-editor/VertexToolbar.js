import { StyleSheet } from "react-native";

import {
  CrosshairIcon,
  EraserIcon,
  LocateFixedIcon,
  Redo2Icon,
  Undo2Icon,
} from "../../components/icons.js";
import { Toolbar } from "../../components/Toolbar.js";
import { ToolButton } from "../../components/ToolButton.js";
import { useApp } from "../../contexts/AppContext.js";
import {
  useShapeState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { countVertices } from "../../lib/editing/shape.js";
import { formatAccuracy } from "../../lib/formatting.js";
import { useErrorForwarding } from "../hooks/use-error-forwarding.js";
import { useLocationAccess } from "../hooks/use-location-access.js";
import { useSnap } from "./use-snap.js";

/** A phone under open sky reaches about 5 m. */
const POOR_ACCURACY_METERS = 10;

/** The buttons that add, move and delete vertices, and undo and redo. */
export function VertexToolbar() {
  const { locationStore, feedbackStore } = useApp();
  const { shapeStore, viewStore } = useWorkspace();
  const { shape, selectedVertex, undoShapes, redoShapes } = useShapeState();
  const snapPosition = useSnap();
  const forwardErrors = useErrorForwarding();
  const requestLocationAccess = useLocationAccess();
  const isMoving =
    selectedVertex !== null ||
    (shape.geometryType === "point" && countVertices(shape) === 1);

  async function setVertexFromGps({ acceptsPoorFix }) {
    const fix = locationStore.getCurrentFix();
    if (!fix) {
      feedbackStore.showMessage({
        title: "Waiting for GPS",
        message:
          "There is no current position. Move under open sky and try again.",
      });
    } else if (
      acceptsPoorFix ||
      (fix.accuracyMeters ?? Infinity) <= POOR_ACCURACY_METERS
    ) {
      shapeStore.setVertex(fix.position);
      viewStore.updateCamera({ center: fix.position });
    } else if (await confirmPoorFix(fix)) {
      // The fix may have expired while the dialog was open, so it is read again.
      await setVertexFromGps({ acceptsPoorFix: true });
    }
  }

  function confirmPoorFix(fix) {
    return feedbackStore.askUser({
      title: `GPS accuracy is ${formatAccuracy(fix.accuracyMeters)}`,
      message: "Wait for a better signal, or use this position anyway.",
      choices: [{ value: true, label: "Use anyway" }],
      cancelLabel: "Wait",
    });
  }

  return (
    <Toolbar style={styles.toolbar}>
      <ToolButton
        icon={CrosshairIcon}
        label={isMoving ? "Move here" : "Add here"}
        onPress={forwardErrors(() =>
          shapeStore.setVertex(
            snapPosition(viewStore.getState().camera.center),
          ),
        )}
      />
      <ToolButton
        icon={LocateFixedIcon}
        label="Use GPS"
        onPress={async () =>
          (await requestLocationAccess()) &&
          setVertexFromGps({ acceptsPoorFix: false })
        }
      />
      <ToolButton
        icon={EraserIcon}
        label="Delete"
        accessibilityLabel="Delete point"
        isDisabled={selectedVertex === null}
        onPress={shapeStore.deleteSelectedVertex}
      />
      <ToolButton
        icon={Undo2Icon}
        label="Undo"
        isDisabled={undoShapes.length === 0}
        onPress={shapeStore.undoChange}
      />
      <ToolButton
        icon={Redo2Icon}
        label="Redo"
        isDisabled={redoShapes.length === 0}
        onPress={shapeStore.redoChange}
      />
    </Toolbar>
  );
}

const styles = StyleSheet.create({ toolbar: { flexGrow: 1, flexBasis: 270 } });
