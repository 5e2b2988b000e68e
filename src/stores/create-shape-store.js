import { createStore } from "zustand/vanilla";

import {
  addVertex,
  deleteVertex,
  insertVertex,
  moveVertex,
  replacePath,
} from "../lib/editing/edit-shape.js";
import { parseHandleId } from "../lib/editing/shape-handles.js";

const MAX_UNDO_COUNT = 200;
const CLOSED_STATE = {
  shape: null,
  selectedVertex: null,
  undoShapes: [],
  redoShapes: [],
  error: null,
  isFreehand: false,
};

/** Creates the store of the geometry editor, which features, notes and measuring share. */
export function createShapeStore() {
  const store = createStore(() => ({ ...CLOSED_STATE, isSnapping: true }));

  function showShape(shape, history) {
    store.setState({ shape, selectedVertex: null, error: null, ...history });
  }

  function commitShape(nextShape) {
    const { shape, undoShapes } = store.getState();
    showShape(nextShape, {
      undoShapes: [...undoShapes, shape].slice(-MAX_UNDO_COUNT),
      redoShapes: [],
    });
  }

  /** Moves a vertex handle, or turns a midpoint handle into a vertex. */
  function moveHandle({ id, position }) {
    const { kind, vertex } = parseHandleId(id);
    commitShape(
      (kind === "vertex" ? moveVertex : insertVertex)(
        store.getState().shape,
        vertex,
        position,
      ),
    );
  }

  return {
    ...store,
    moveHandle,
    openShape: (shape) => store.setState({ ...CLOSED_STATE, shape }),
    closeShape: () => store.setState(CLOSED_STATE),
    showError: (error) => store.setState({ error }),
    toggleSnapping: () =>
      store.setState(({ isSnapping }) => ({ isSnapping: !isSnapping })),
    toggleFreehand: () =>
      store.setState(({ isFreehand }) => ({
        isFreehand: !isFreehand,
        selectedVertex: null,
      })),

    /** Moves the selected vertex to `position`, or else adds a vertex there. */
    setVertex(position) {
      const { shape, selectedVertex } = store.getState();
      commitShape(
        selectedVertex
          ? moveVertex(shape, selectedVertex, position)
          : addVertex(shape, position),
      );
    },

    /** Selects or deselects a handle's vertex. A midpoint becomes a vertex first. */
    toggleHandle(handle) {
      if (handle.kind === "midpoint") moveHandle(handle);
      store.setState({
        selectedVertex: handle.isSelected
          ? null
          : parseHandleId(handle.id).vertex,
      });
    },

    deleteSelectedVertex() {
      const { shape, selectedVertex } = store.getState();
      commitShape(deleteVertex(shape, selectedVertex));
    },

    /** Takes a freehand stroke as the shape, and hands the map back to panning. */
    applyStroke(positions) {
      commitShape(replacePath(store.getState().shape, positions));
      store.setState({ isFreehand: false });
    },

    undoChange() {
      const { shape, undoShapes, redoShapes } = store.getState();
      showShape(undoShapes.at(-1), {
        undoShapes: undoShapes.slice(0, -1),
        redoShapes: [...redoShapes, shape],
      });
    },

    redoChange() {
      const { shape, undoShapes, redoShapes } = store.getState();
      showShape(redoShapes.at(-1), {
        undoShapes: [...undoShapes, shape],
        redoShapes: redoShapes.slice(0, -1),
      });
    },
  };
}
