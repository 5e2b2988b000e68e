import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { makeMutable } from "react-native-reanimated";
import {
  advanceTime,
  CAMERA,
  performDrag,
  renderMapView,
  sendGestureEvent,
  startDrag,
  VIEWPORT,
} from "../../../test-support/jest/map/render-map-view.js";
import { getPosition, MAX_ZOOM } from "../../lib/map/camera.js";

const CENTER_HANDLE = {
  id: "center",
  kind: "vertex",
  position: CAMERA.center,
  neighbors: [[8, 48]],
};

jest.useFakeTimers();

function expectPositionAt(point, camera = CAMERA) {
  return getPosition({ camera, viewport: VIEWPORT, point }).map((value) =>
    expect.closeTo(value, 8),
  );
}

function performPinch(event) {
  sendGestureEvent("map-pinch", "onStart");
  sendGestureEvent("map-pinch", "onChange", event);
  sendGestureEvent("map-pinch", "onEnd");
}

function turnCompass(headingDegrees, headings) {
  for (const heading of headings) {
    headingDegrees.set(heading);
    advanceTime(100);
  }
}

test("renders nothing while a pan is under way", () => {
  const { countRenders, onCameraChange } = renderMapView();
  startDrag([
    [200, 400],
    [220, 400],
    [260, 450],
  ]);
  expect([countRenders(), onCameraChange.mock.calls.length]).toEqual([0, 0]);
});

test("keeps the dragged point under the finger on a rotated map", () => {
  const camera = { ...CAMERA, bearing: 70 };
  const { onCameraChange } = renderMapView({ camera });
  performDrag([
    [100, 100],
    [150, 300],
    [200, 400],
  ]);
  expect(onCameraChange.mock.calls).toEqual([
    [{ ...camera, center: expectPositionAt([100, 100], camera) }],
  ]);
});

test("zooms around the focus of a pinch", () => {
  const { onCameraChange } = renderMapView();
  performPinch({ scaleChange: 2, focalX: 300, focalY: 200 });
  expect(onCameraChange).toHaveBeenCalledWith({
    center: expectPositionAt([250, 300]),
    zoom: 20,
    bearing: 0,
  });
});

test("stops a pinch at the highest zoom", () => {
  const { onCameraChange } = renderMapView();
  performPinch({ scaleChange: 1000, focalX: 200, focalY: 400 });
  expect(onCameraChange.mock.calls[0][0].zoom).toBe(MAX_ZOOM);
});

test("reports a simultaneous pan and pinch once", () => {
  const { onCameraChange } = renderMapView();
  startDrag([
    [200, 400],
    [220, 400],
  ]);
  performPinch({ scaleChange: 2, focalX: 200, focalY: 400 });
  sendGestureEvent("map-pan", "onEnd");
  expect(onCameraChange).toHaveBeenCalledTimes(1);
});

test("ignores a new camera that arrives during a pan", () => {
  const { onCameraChange, setProps } = renderMapView();
  startDrag([
    [100, 400],
    [200, 400],
  ]);
  setProps({ camera: { ...CAMERA, center: [9, 49] } });
  sendGestureEvent("map-pan", "onEnd");
  expect(onCameraChange.mock.calls[0][0].center).toEqual(
    expectPositionAt([100, 400]),
  );
});

test("keeps a second pan when the first one's camera arrives late", () => {
  const onPress = jest.fn();
  const { onCameraChange, setProps } = renderMapView({ onPress });
  performDrag([
    [150, 400],
    [200, 400],
  ]);
  performDrag([
    [150, 400],
    [200, 400],
  ]);
  setProps({ camera: onCameraChange.mock.calls[0][0] });
  sendGestureEvent("map-tap", "onEnd", { x: 200, y: 400 });
  expect(onPress).toHaveBeenCalledWith({
    position: expectPositionAt([100, 400]),
  });
});

test("keeps the native pan handler when editing starts", () => {
  const { setProps } = renderMapView();
  const { handlerTag } = getByGestureTestId("map-pan");
  setProps({ handles: [] });
  expect(getByGestureTestId("map-pan").handlerTag).toBe(handlerTag);
});

test.each(["map-double-tap", "map-long-press"])(
  "disables %s while editing",
  (testId) => {
    renderMapView({ handles: [] });
    expect(getByGestureTestId(testId).config.enabled).toBe(false);
  },
);

test("zooms in one level on a double tap", () => {
  const { onCameraChange } = renderMapView();
  sendGestureEvent("map-double-tap", "onEnd", { x: 200, y: 400 });
  expect(onCameraChange.mock.calls[0][0].zoom).toBe(20);
});

test("reports a tap above the center as east when the bearing is 90", () => {
  const onPress = jest.fn();
  renderMapView({ camera: { ...CAMERA, bearing: 90 }, onPress });
  sendGestureEvent("map-tap", "onEnd", { x: 200, y: 300 });
  expect(onPress).toHaveBeenCalledWith({
    position: expectPositionAt([300, 400]),
  });
});

test("uses the live heading for a long press before the heading settles", () => {
  const onLongPress = jest.fn();
  const headingDegrees = makeMutable(0);
  renderMapView({ headingDegrees, onLongPress });
  turnCompass(headingDegrees, [180]);
  sendGestureEvent("map-long-press", "onStart", { x: 200, y: 300 });
  expect(onLongPress).toHaveBeenCalledWith({
    position: expectPositionAt([200, 500]),
  });
});

test("renders nothing while the heading keeps changing", () => {
  const headingDegrees = makeMutable(0);
  const { countRenders, onCameraChange } = renderMapView({ headingDegrees });
  turnCompass(
    headingDegrees,
    Array.from({ length: 50 }, (_, index) => 3 * index),
  );
  expect([countRenders(), onCameraChange.mock.calls.length]).toEqual([0, 0]);
});

test("reports the bearing once when the heading settles and then jitters", () => {
  const headingDegrees = makeMutable(0);
  const { onCameraChange } = renderMapView({ headingDegrees });
  turnCompass(headingDegrees, [
    40,
    ...Array(7).fill(80),
    ...Array(10).fill([79, 82]).flat(),
  ]);
  expect(onCameraChange.mock.calls).toEqual([
    [{ ...CAMERA, bearing: 80 }, { isRotation: true }],
  ]);
});

test("moves a handle by as much as a drag that starts near it", () => {
  const onHandleDragEnd = jest.fn();
  renderMapView({ handles: [CENTER_HANDLE], onHandleDragEnd });
  performDrag([
    [210, 410],
    [260, 510],
  ]);
  expect(onHandleDragEnd).toHaveBeenCalledWith({
    id: "center",
    position: expectPositionAt([250, 500]),
  });
});

test("does not redraw the layers when a handle is dragged and dropped", () => {
  const { countLayerDraws, setProps } = renderMapView({
    handles: [CENTER_HANDLE],
  });
  performDrag([
    [200, 400],
    [260, 510],
  ]);
  setProps({ handles: [{ ...CENTER_HANDLE, position: [8, 48] }] });
  expect(countLayerDraws()).toBe(0);
});

test("pans when a drag starts away from every handle", () => {
  const { onCameraChange } = renderMapView({ handles: [CENTER_HANDLE] });
  performDrag([
    [230, 400],
    [260, 510],
  ]);
  expect(onCameraChange).toHaveBeenCalledTimes(1);
});

test("abandons a handle drag when a pinch starts", () => {
  const onHandleDragEnd = jest.fn();
  renderMapView({ handles: [CENTER_HANDLE], onHandleDragEnd });
  startDrag([
    [200, 400],
    [220, 400],
  ]);
  performPinch({ scaleChange: 2, focalX: 200, focalY: 400 });
  sendGestureEvent("map-pan", "onEnd");
  expect(onHandleDragEnd).not.toHaveBeenCalled();
});

test("reports a tap on a handle in place of a tap on the map", () => {
  const [onPress, onHandlePress] = [jest.fn(), jest.fn()];
  renderMapView({ handles: [CENTER_HANDLE], onPress, onHandlePress });
  sendGestureEvent("map-tap", "onEnd", { x: 205, y: 400 });
  expect([onPress.mock.calls, onHandlePress.mock.calls]).toEqual([
    [],
    [[{ id: "center" }]],
  ]);
});

test("reports a freehand stroke without its collinear points", () => {
  const onFreehandEnd = jest.fn();
  renderMapView({ isFreehand: true, onFreehandEnd });
  performDrag([
    [100, 100],
    [150, 101],
    [200, 100],
    [200, 300],
  ]);
  const positions = [
    [100, 100],
    [200, 100],
    [200, 300],
  ].map((point) => expectPositionAt(point));
  expect(onFreehandEnd).toHaveBeenCalledWith({ positions });
});
