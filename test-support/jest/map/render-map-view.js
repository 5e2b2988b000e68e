import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { Dimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { MapView } from "../../../src/components/map/MapView.js";
import { openGridSource } from "./open-grid-source.js";
import { getGridPosition } from "../../package/package-inputs.js";

export const VIEWPORT = { width: 400, height: 800 };
export const CAMERA = { center: getGridPosition(1, 1), zoom: 19, bearing: 0 };

/** Renders MapView on the small grid project, and counts what it does after mounting. */
export function renderMapView(initialProps) {
  const { source, editFeature } = openGridSource();
  const onRender = jest.fn();
  const onCameraChange = jest.fn();
  // A scene asks for its layers exactly once.
  const getLayerSources = jest.spyOn(source, "getLayerSources");
  const createElement = (props) => (
    <GestureHandlerRootView>
      <Profiler id="map" onRender={onRender}>
        <MapView
          source={source}
          layerIds={["manholes", "streets", "parcels", "basemap"]}
          camera={CAMERA}
          onCameraChange={onCameraChange}
          {...initialProps}
          {...props}
        />
      </Profiler>
    </GestureHandlerRootView>
  );
  Dimensions.set({ window: { ...VIEWPORT, scale: 3, fontScale: 1 } });
  render(createElement());
  advanceTime(50);
  onRender.mockClear();
  getLayerSources.mockClear();
  return {
    editFeature,
    onCameraChange,
    countRenders: () => onRender.mock.calls.length,
    countLayerDraws: () => getLayerSources.mock.calls.length,
    setProps(props) {
      screen.rerender(createElement(props));
      advanceTime(50);
    },
  };
}

/** Advances Jest's fake timers, which drive Reanimated's frames. */
export function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Calls one callback of a map gesture, such as "onStart", so that a test can stop halfway. */
export function sendGestureEvent(testId, callbackName, event = {}) {
  getByGestureTestId(testId).handlers[callbackName](
    { numberOfPointers: 1, ...event },
    true,
  );
  advanceTime(20);
}

/** Starts a one-finger drag at the first of `points` and moves through the rest. */
export function startDrag(points) {
  sendGestureEvent("map-pan", "onBegin", { x: points[0][0], y: points[0][1] });
  sendGestureEvent("map-pan", "onStart");
  points.slice(1).forEach(([x, y], index) => {
    sendGestureEvent("map-pan", "onChange", {
      x,
      y,
      changeX: x - points[index][0],
      changeY: y - points[index][1],
    });
  });
}

/** Performs a whole one-finger drag through `points`. */
export function performDrag(points) {
  startDrag(points);
  sendGestureEvent("map-pan", "onEnd");
}
