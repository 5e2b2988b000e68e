import {
  copyToUiRuntime,
  FakeSharedValue,
} from "../../../test-support/jest/map/copy-to-ui-runtime.js";
import { createMapGesture } from "../../components/map/create-map-gesture.js";
import { getAnchorTransform } from "../../lib/map/world-camera.js";

const CAMERA = { x: 0.5, y: 0.5, zoom: 2, bearing: 0 };
const CENTER_TOUCH = { x: 200, y: 400, numberOfPointers: 1 };
const MOVED_TOUCH = { x: 456, y: 400, changeX: 256, changeY: 0 };
const REPORTER_NAMES = [
  "reportCamera",
  "reportPress",
  "reportLongPress",
  "reportHandlePress",
  "reportHandleDrag",
  "reportStroke",
  "reportEditEnd",
];

function createUiGesture(testId, options) {
  const reporters = Object.fromEntries(
    REPORTER_NAMES.map((name) => [name, jest.fn()]),
  );
  const sharedValues = {
    liveCamera: new FakeSharedValue(CAMERA),
    activeGestureCount: new FakeSharedValue(0),
    touchStart: new FakeSharedValue([0, 0]),
    drag: new FakeSharedValue(null),
    stroke: new FakeSharedValue([]),
  };
  const { handlers } = createMapGesture({
    sharedValues,
    reporters,
    viewport: { width: 400, height: 800 },
    handles: [],
    ...options,
  })
    .toGestureArray()
    .find(({ config }) => config.testId === testId);
  return { reporters, handlers: copyToUiRuntime(handlers) };
}

function performUiDrag(options) {
  const { reporters, handlers } = createUiGesture("map-pan", options);
  handlers.onBegin(CENTER_TOUCH);
  handlers.onStart(CENTER_TOUCH);
  handlers.onChange(MOVED_TOUCH);
  handlers.onEnd(MOVED_TOUCH, true);
  return reporters;
}

test("pans in an empty context", () => {
  expect(performUiDrag().reportCamera).toHaveBeenCalledWith({
    ...CAMERA,
    x: 0.25,
  });
});

test("drags a handle in an empty context", () => {
  const handles = [
    { id: "center", point: [0.5, 0.5], neighborPoints: [[0.4, 0.4]] },
  ];
  expect(performUiDrag({ handles }).reportHandleDrag).toHaveBeenCalledWith(
    "center",
    [0.75, 0.5],
  );
});

test("draws freehand in an empty context", () => {
  expect(performUiDrag({ isFreehand: true }).reportStroke).toHaveBeenCalledWith(
    [
      [0, 0],
      [256, 0],
    ],
    CAMERA,
  );
});

test("pinches in an empty context", () => {
  const { reporters, handlers } = createUiGesture("map-pinch");
  handlers.onStart();
  handlers.onChange({ scaleChange: 4, focalX: 200, focalY: 400 });
  handlers.onEnd();
  expect(reporters.reportCamera).toHaveBeenCalledWith({ ...CAMERA, zoom: 4 });
});

test.each([
  ["map-tap", "onEnd", "reportPress", [0.5, 0.5]],
  ["map-double-tap", "onEnd", "reportCamera", { ...CAMERA, zoom: 3 }],
  ["map-long-press", "onStart", "reportLongPress", [0.5, 0.5]],
])(
  "runs %s in an empty context",
  (testId, callbackName, reporterName, expectedArgument) => {
    const { reporters, handlers } = createUiGesture(testId);
    handlers[callbackName](CENTER_TOUCH, true);
    expect(reporters[reporterName]).toHaveBeenCalledWith(expectedArgument);
  },
);

test("computes an anchor's transform in an empty context", () => {
  expect(
    copyToUiRuntime(getAnchorTransform)(
      { ...CAMERA, bearing: 90 },
      [0.75, 0.5],
      1,
    ),
  ).toEqual([
    { translateX: expect.closeTo(0) },
    { translateY: -256 },
    { rotate: "-90deg" },
    { scale: 2 },
  ]);
});
