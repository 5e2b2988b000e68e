// The project that the screen tests open: a few features at known positions around 48 N, 8 E.

const METERS_PER_DEGREE = 111_195;

/** Returns the position `eastMeters` and `northMeters` from 48 N, 8 E. */
export function getTestPosition(eastMeters, northMeters, ...z) {
  const longitude =
    8 + eastMeters / (METERS_PER_DEGREE * Math.cos((48 * Math.PI) / 180));
  return [
    Number(longitude.toFixed(9)),
    Number((48 + northMeters / METERS_PER_DEGREE).toFixed(9)),
    ...z,
  ];
}

/** Returns a FieldDef whose name is its label in snake case. */
export function createField(label, type, options) {
  const name = label.toLowerCase().replaceAll(" ", "_");
  return {
    name,
    label,
    type,
    required: false,
    min: null,
    max: null,
    maxLength: null,
    pattern: null,
    keyListId: null,
    ...options,
  };
}

/** Returns a package feature with a UUID made from `number`. */
export function createFeature(number, geometry, attributes) {
  return {
    id: `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`,
    geometry,
    attributes,
    serverVersion: 1,
  };
}

/** Returns an editable layer whose features are titled by a Name field. */
export function createLayer(name, geometryType, { fields = [], ...options }) {
  const id = name.toLowerCase().replaceAll(" ", "_");
  const symbol = {
    fillColor: geometryType === "line" ? null : "#cccccc",
    strokeColor: "#333333",
    strokeWidthDp: 2,
    ...(geometryType === "point" && {
      markerShape: "circle",
      markerSizeDp: 10,
    }),
  };
  return {
    id,
    recordLayerId: id,
    name,
    kind: "vector",
    geometryType,
    offline: true,
    editable: true,
    isSynchronized: true,
    visible: true,
    fields: [createField("Name", "text", { unique: true }), ...fields],
    title: ["field", "name"],
    searchFields: ["name"],
    style:
      geometryType === "none"
        ? null
        : {
            classes: [
              { label: `All ${name}`, filter: null, symbols: [symbol] },
            ],
          },
    ...options,
  };
}

/** Returns a GeoJSON point, from the arguments of `getTestPosition`. */
export function createPoint(...offsets) {
  return { type: "Point", coordinates: getTestPosition(...offsets) };
}

function createLine(...offsets) {
  return {
    type: "LineString",
    coordinates: offsets.map((offset) => getTestPosition(...offset)),
  };
}

function createSquareRing(east, north, size) {
  const corners = [
    [0, 0],
    [size, 0],
    [size, size],
    [0, size],
    [0, 0],
  ];
  return corners.map(([x, y]) => getTestPosition(east + x, north + y));
}

export const MANHOLE = createFeature(1, createPoint(0, 0, 312.45), {
  name: "MH-4711",
  status: "open",
  depth: 2,
});
export const FAR_MANHOLE = createFeature(2, createPoint(100, 0, 310), {
  name: "MH-4712",
  status: "inspected",
});
export const PIPE = createFeature(
  3,
  createLine([0, 0, 312.45], [100, 0, 310]),
  { name: "P-1", condition: 50, material: "con" },
);
export const PARCEL = createFeature(
  4,
  {
    type: "MultiPolygon",
    coordinates: [
      [createSquareRing(0, 30, 60), createSquareRing(20, 50, 20)],
      [createSquareRing(80, 30, 20)],
    ],
  },
  { name: "Parcel 7" },
);
export const STREET = createFeature(5, createLine([0, -60], [100, -60]), {
  name: "Mühlweg",
});

/** Returns the project. `extraLayers` and `extraKeyLists` are added to it. */
export function createTestProject({
  extraLayers = [],
  extraKeyLists = [],
} = {}) {
  const layers = [
    createLayer("Manholes", "point", {
      hasZ: true,
      features: [MANHOLE, FAR_MANHOLE],
      fields: [
        createField("Status", "key", {
          keyListId: "statuses",
          defaultValue: ["literal", "open"],
        }),
        createField("Depth", "decimal", { min: 0 }),
        createField("Inspected on", "date", { defaultValue: ["now"] }),
        createField("Accessible", "bool"),
        createField("Inspector", "text", {
          readOnly: true,
          defaultValue: ["variable", "user_name"],
        }),
        createField("Global id", "text", {
          hidden: true,
          defaultValue: ["uuid"],
        }),
      ],
    }),
    createLayer("Pipes", "line", {
      hasZ: true,
      features: [PIPE],
      fields: [
        createField("Condition", "int", { required: true, min: 0, max: 100 }),
        createField("Material", "key", { keyListId: "materials" }),
        createField("Slope", "decimal"),
        createField("Remark", "text"),
      ],
    }),
    createLayer("Parcels", "polygon", { isMulti: true, features: [PARCEL] }),
    createLayer("Streets", "line", {
      editable: false,
      isSynchronized: false,
      features: [STREET],
    }),
    createLayer("Work orders", "none", {
      features: [createFeature(6, null, { name: "Flush the drain" })],
    }),
    createLayer("Gas mains", "line", {
      offline: false,
      editable: false,
      isSynchronized: false,
    }),
    ...extraLayers,
  ];
  const createEntries = (labelsByCode) =>
    Object.entries(labelsByCode).map(([code, label]) => ({ code, label }));
  return {
    name: "Test Village",
    crs: "EPSG:25832",
    checkpoint: null,
    attachments: [],
    layers: layers.map((layer, order) => ({ ...layer, order })),
    keyLists: [
      {
        id: "statuses",
        entries: createEntries({ open: "To inspect", inspected: "Inspected" }),
      },
      {
        id: "materials",
        entries: createEntries({
          con: "Concrete",
          pvc: "PVC",
          sto: "Stoneware",
        }),
      },
      ...extraKeyLists,
    ],
  };
}
