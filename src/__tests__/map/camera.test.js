import {
  fitCamera,
  getPosition,
  getScreenPoint,
} from "../../lib/map/camera.js";
import {
  formatScale,
  formatScaleBarLength,
  getScaleBarMeters,
  getScaleDenominator,
} from "../../lib/map/scale.js";

const viewport = { width: 400, height: 800 };

test("shows east at the top for a bearing of 90", () => {
  const [x, y] = getScreenPoint({
    camera: { center: [0, 0], zoom: 2, bearing: 90 },
    viewport,
    position: [90, 0],
  });
  expect([x, y]).toEqual([expect.closeTo(200), expect.closeTo(144)]);
});

test("converts a screen point back to its position on a rotated map", () => {
  const camera = { center: [8, 48], zoom: 18, bearing: 37 };
  const point = getScreenPoint({
    camera,
    viewport,
    position: [8.0003, 48.0002],
  });
  expect(getPosition({ camera, viewport, point })).toEqual([
    expect.closeTo(8.0003, 9),
    expect.closeTo(48.0002, 9),
  ]);
});

test("fits a bbox inside the padding", () => {
  const camera = fitCamera({
    bbox: [8, 48, 8.1, 48.01],
    viewport,
    paddingDp: 20,
  });
  expect(
    getScreenPoint({ camera, viewport, position: [8, 48] })[0],
  ).toBeCloseTo(20);
});

test("fits a point at the given maximum zoom", () => {
  expect(fitCamera({ bbox: [8, 48, 8, 48], viewport, maxZoom: 18 }).zoom).toBe(
    18,
  );
});

test("rounds the scale to 2 significant figures", () => {
  const camera = { center: [8, 48], zoom: 17, bearing: 0 };
  expect(formatScale(getScaleDenominator({ camera, dpPerInch: 160 }))).toBe(
    "1:5,000",
  );
});

test.each([
  [0.007, "50 cm"],
  [1, "100 m"],
  [4.99, "200 m"],
  [60, "5 km"],
])(
  "at %d m per dp, a scale bar of at most 100 dp is %s",
  (metersPerDp, expectedText) => {
    expect(
      formatScaleBarLength(getScaleBarMeters({ metersPerDp, maxWidthDp: 100 })),
    ).toBe(expectedText);
  },
);
