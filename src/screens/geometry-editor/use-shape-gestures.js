import { useMemo } from "react";

import { colors } from "../../components/theme.js";
import {
  useShapeState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { listShapeHandles } from "../../lib/editing/shape-handles.js";
import { useErrorForwarding } from "../hooks/use-error-forwarding.js";
import { useSnap } from "./use-snap.js";

/** Returns MapView's handles and gesture props while a shape is edited, and otherwise null. */
export function useShapeGestures() {
  const { shapeStore } = useWorkspace();
  const shape = useShapeState((state) => state.shape);
  const selectedVertex = useShapeState((state) => state.selectedVertex);
  const isFreehand = useShapeState((state) => state.isFreehand);
  const snapPosition = useSnap();
  const forwardErrors = useErrorForwarding();
  const handles = useMemo(
    () => shape && listShapeHandles({ shape, selectedVertex }),
    [shape, selectedVertex],
  );
  if (!shape) return null;

  return {
    handles,
    handleColor: colors.selection,
    isFreehand,
    onPress: forwardErrors(({ position }) =>
      shapeStore.setVertex(snapPosition(position)),
    ),
    onHandlePress: ({ id }) =>
      shapeStore.toggleHandle(handles.find((handle) => handle.id === id)),
    onHandleDragEnd: forwardErrors(({ id, position }) =>
      shapeStore.moveHandle({ id, position: snapPosition(position) }),
    ),
    onFreehandEnd: ({ positions }) => shapeStore.applyStroke(positions),
  };
}
