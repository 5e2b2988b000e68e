import {
  createField,
  createLayer,
  getTestPosition,
  PARCEL,
  PIPE,
} from "../../../test-support/jest/test-project.js";
import { getEditPermissions } from "../../lib/editing/edit-permissions.js";
import {
  addVertex,
  deleteVertex,
  moveVertex,
} from "../../lib/editing/edit-shape.js";
import { parseFieldInput } from "../../lib/editing/field-input.js";
import { listKeyListOptions } from "../../lib/editing/key-list-options.js";
import {
  createShape,
  formatShapeSize,
  getShapeGeometry,
} from "../../lib/editing/shape.js";
import { validateDraftFields } from "../../lib/editing/validate-draft.js";
import { parseServerUrl } from "../../lib/parse-server-url.js";

const DEPTH = createField("Depth", "decimal", { max: 20 });
const LAYER = createLayer("Pipes", "line", { fields: [DEPTH] });
const PIPE_SHAPE = createShape({
  geometryType: "line",
  geometry: PIPE.geometry,
});
const PARCEL_SHAPE = createShape({
  geometryType: "polygon",
  geometry: PARCEL.geometry,
});

function validateInputs(inputs, baseAttributes) {
  const base = baseAttributes
    ? { geometry: null, attributes: baseAttributes }
    : null;
  return validateDraftFields({
    draft: { base, inputs, defaults: {}, shape: null },
    layer: LAYER,
    keyLists: [],
  });
}

function deletePath(shape, pathIndex) {
  return shape.paths[pathIndex].positions.reduce(
    (result) => deleteVertex(result, { pathIndex, vertexIndex: 0 }),
    shape,
  );
}

test.each(["1,5", "1.5", " 1.5 "])(
  "case F1: %j in a decimal field is 1.5",
  (input) => {
    expect(parseFieldInput(DEPTH, input)).toBe(1.5);
  },
);

test.each(["1,2,3", "1.000,5", "0x10", "1 5"])(
  "case F1: %j in a decimal field is an error",
  (input) => {
    expect(validateInputs({ depth: input }).errors.get("depth")).toBe(
      "Enter a number.",
    );
  },
);

test("case F2: a blank number is null", () => {
  expect(parseFieldInput(DEPTH, " ")).toBeNull();
});

test("an integer above 2^53 stays text", () => {
  expect(parseFieldInput(createField("Id", "int"), "9007199254740993")).toBe(
    "9007199254740993",
  );
});

test("an untouched office value that breaks a validator is a hint and not an error", () => {
  const { errors, hints } = validateInputs({ name: "P-2" }, { depth: 99 });
  expect(errors.size).toBe(0);
  expect(hints.get("depth")).toBe("Must be at most 20.");
});

test("a key list's filter reads the form's other values", () => {
  const entries = [
    { code: "oak", label: "Oak", attributes: { kind: "tree" } },
    { code: "rose", label: "Rose", attributes: { kind: "shrub" } },
  ];
  const field = {
    keyListId: "plants",
    keyListFilter: [
      "=",
      ["field", "kind"],
      ["current_value", ["literal", "kind"]],
    ],
  };
  const options = listKeyListOptions({
    field,
    keyLists: [{ id: "plants", entries }],
    formAttributes: { kind: "shrub" },
    recentCodes: ["oak"],
  });
  expect(options.map((option) => option.code)).toEqual(["rose"]);
});

test("a moved vertex keeps its Z", () => {
  const shape = moveVertex(
    PIPE_SHAPE,
    { pathIndex: 0, vertexIndex: 0 },
    [8.1, 48.1],
  );
  expect(getShapeGeometry(shape).coordinates[0]).toEqual([8.1, 48.1, 312.45]);
});

test("a vertex added halfway along a line interpolates its Z", () => {
  const shape = addVertex(PIPE_SHAPE, getTestPosition(50, 0));
  expect(getShapeGeometry(shape).coordinates[1]).toEqual(
    getTestPosition(50, 0, 311.225),
  );
});

test("a vertex added before a line's start extends it there", () => {
  const shape = addVertex(PIPE_SHAPE, getTestPosition(-20, 5));
  expect(getShapeGeometry(shape).coordinates[0]).toEqual(
    getTestPosition(-20, 5, 312.45),
  );
});

test("deleting all vertices of a hole removes only that hole", () => {
  const [[shell], secondPart] = PARCEL.geometry.coordinates;
  expect(getShapeGeometry(deletePath(PARCEL_SHAPE, 1)).coordinates).toEqual([
    [shell],
    secondPart,
  ]);
});

test("deleting all vertices of a part removes its hole too", () => {
  expect(getShapeGeometry(deletePath(PARCEL_SHAPE, 0)).coordinates).toEqual([
    PARCEL.geometry.coordinates[1],
  ]);
});

test("a polygon's area adds its parts and subtracts its holes", () => {
  expect(formatShapeSize(PARCEL_SHAPE)).toBe("3600.0 m²");
});

test("a feature with curves keeps its attributes editable and says why its geometry is not", () => {
  const permissions = getEditPermissions({
    layer: LAYER,
    feature: { ...PIPE, isGeometryReadOnly: true },
  });
  expect(permissions).toMatchObject({
    canEditAttributes: true,
    canEditGeometry: false,
    notice: expect.stringMatching(/curves/),
  });
});

test("a feature above 1 MB is read-only", () => {
  const permissions = getEditPermissions({
    layer: LAYER,
    feature: { ...PIPE, attributes: { name: "x".repeat(1_000_001) } },
  });
  expect(permissions).toMatchObject({
    canEditAttributes: false,
    canEditGeometry: false,
    canDelete: false,
  });
});

test.each([
  [" Maps.Example.org/ ", "https://maps.example.org"],
  [
    "HTTPS://maps.example.org:8443/Field/",
    "https://maps.example.org:8443/Field",
  ],
])("the server address %j is read as %s", (text, baseUrl) => {
  expect(parseServerUrl(text)).toEqual({ ok: true, baseUrl });
});

test.each([
  "",
  "http://maps.example.org",
  "https://user@maps.example.org",
  "maps example",
])("the server address %j is refused", (text) => {
  expect(parseServerUrl(text).ok).toBe(false);
});
