import {
  copyToUiRuntime,
  FakeSharedValue,
} from "../../test-support/jest/map/copy-to-ui-runtime.js";
import { createPhotoGesture } from "../components/photos/create-photo-gesture.js";

function createUiGestures(initialScale) {
  const options = {
    scale: new FakeSharedValue(initialScale),
    offset: new FakeSharedValue({ x: 0, y: 0 }),
    width: 400,
    height: 800,
    onZoomChange: jest.fn(),
    onSwipe: jest.fn(),
  };
  const [pinch, pan] = createPhotoGesture(options)
    .toGestureArray()
    .map(({ handlers }) => copyToUiRuntime(handlers));
  return { ...options, pinch, pan };
}

test("limits a pinch to 8 times in an empty context", () => {
  const { pinch, onZoomChange } = createUiGestures(1);
  pinch.onChange({ scaleChange: 20 });
  pinch.onEnd();
  expect(onZoomChange).toHaveBeenCalledWith(8);
});

test("stops a zoomed photo at its edge in an empty context", () => {
  const { pan, offset } = createUiGestures(2);
  pan.onChange({ changeX: 1000, changeY: -50 });
  expect(offset.get()).toEqual({ x: 200, y: -50 });
});

test("swipes to the next photo in an empty context", () => {
  const { pan, onSwipe } = createUiGestures(1);
  pan.onEnd({ translationX: -100 }, true);
  expect(onSwipe).toHaveBeenCalledWith(1);
});

test("does not swipe when a second finger cancels the drag", () => {
  const { pan, onSwipe } = createUiGestures(1);
  pan.onEnd({ translationX: -100 }, false);
  expect(onSwipe).not.toHaveBeenCalled();
});
