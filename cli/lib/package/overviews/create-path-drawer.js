import { Path2D } from "@napi-rs/canvas";

/**
 * Creates a function that draws SVG paths on a canvas as react-native-svg does on a phone.
 *
 * @param {import("@napi-rs/canvas").SKRSContext2D} context Nothing else may change its paint.
 * @returns {(path: { pathData: string, paint: object }) => void} `paint` is from `getSymbolPaint`.
 */
export function createPathDrawer(context) {
  // Each assignment is a native call, and a color is parsed each time.
  const state = {};
  function setProperty(name, value) {
    if (state[name] === value) return;
    state[name] = value;
    if (name === "lineDash") context.setLineDash(value ?? []);
    else context[name] = value;
  }

  return ({ pathData, paint }) => {
    const path = new Path2D(pathData);
    if (paint.fill !== "none") {
      setProperty("globalAlpha", paint.fillOpacity);
      setProperty("fillStyle", paint.fill);
      context.fill(path);
    }
    if (paint.stroke) {
      setProperty("globalAlpha", paint.strokeOpacity);
      setProperty("strokeStyle", paint.stroke);
      setProperty("lineWidth", paint.strokeWidth);
      setProperty("lineJoin", paint.strokeLinejoin);
      setProperty("lineCap", paint.strokeLinecap);
      setProperty("lineDash", paint.strokeDasharray);
      context.stroke(path);
    }
  };
}
