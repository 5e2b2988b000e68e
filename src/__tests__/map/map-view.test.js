import { act, screen } from "@testing-library/react-native";
import { getGridPosition } from "../../../test-support/package/package-inputs.js";
import {
  CAMERA,
  renderMapView,
} from "../../../test-support/jest/map/render-map-view.js";

jest.useFakeTimers();

function createPointShape(id, coordinates) {
  return {
    id,
    geometry: { type: "Point", coordinates },
    color: "#d81b3c",
    label: id,
  };
}

function countNativeElements() {
  return screen
    .getByTestId("map")
    .findAll(({ type }) => typeof type === "string").length;
}

test("removes a layer that is no longer visible", () => {
  const { setProps } = renderMapView();
  setProps({ layerIds: ["manholes"] });
  expect(
    screen.getAllByTestId(/^layer-/).map(({ props }) => props.testID),
  ).toEqual(["layer-manholes"]);
});

test("removes a feature when its record is deleted", () => {
  const { editFeature } = renderMapView({ layerIds: ["streets", "parcels"] });
  act(() => editFeature("streets-0", { deleted: true }));
  expect(
    screen.getAllByTestId(/^layer-/).map(({ props }) => props.testID),
  ).toEqual(["layer-parcels"]);
});

test("draws the layers once for a new camera", () => {
  const { setProps, countLayerDraws } = renderMapView();
  setProps({ camera: { ...CAMERA, zoom: 18 } });
  expect(countLayerDraws()).toBe(1);
});

test("does not redraw the layers for an equal camera", () => {
  const { setProps, countLayerDraws } = renderMapView();
  setProps({ camera: { ...CAMERA, center: [...CAMERA.center] } });
  expect(countLayerDraws()).toBe(0);
});

test("does not redraw the layers when the marker moves", () => {
  const { setProps, countLayerDraws } = renderMapView();
  setProps({
    marker: { position: [8, 48], accuracyMeters: 5, color: "#1557d6" },
  });
  expect([
    screen.getAllByTestId("map-marker").length,
    countLayerDraws(),
  ]).toEqual([1, 0]);
});

test("does not redraw the layers when an overlay changes", () => {
  const { setProps, countLayerDraws } = renderMapView();
  setProps({
    overlays: [
      { id: "notes", shapes: [createPointShape("near", CAMERA.center)] },
    ],
  });
  expect([
    screen.getAllByTestId("shape-near").length,
    countLayerDraws(),
  ]).toEqual([1, 0]);
});

test("leaves out a shape that is outside the view", () => {
  const shapes = [
    createPointShape("near", CAMERA.center),
    createPointShape("far", [9, 49]),
  ];
  renderMapView({ overlays: [{ id: "notes", shapes }] });
  expect(
    screen.getAllByTestId(/^shape-/).map(({ props }) => props.testID),
  ).toEqual(["shape-near"]);
});

test("draws 1,000 notes in view with under 300 native elements", () => {
  const shapes = Array.from({ length: 1000 }, (_, index) =>
    createPointShape(
      `note ${index}`,
      getGridPosition((index % 30) / 15, index / 500),
    ),
  );
  renderMapView({ overlays: [{ id: "notes", shapes }] });
  expect(countNativeElements()).toBeLessThan(300);
});

test("draws 80 of 5,000 handles, the selected one among them", () => {
  const handles = Array.from({ length: 5000 }, (_, index) => ({
    id: String(index),
    kind: "vertex",
    position: getGridPosition((index % 70) / 35, index / 2500),
    isSelected: index === 3,
  }));
  renderMapView({ handles });
  const testIds = screen
    .getAllByTestId(/^handle-/)
    .map(({ props }) => props.testID);
  expect([testIds.length, testIds.includes("handle-3")]).toEqual([80, true]);
});
