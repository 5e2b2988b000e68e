import { listFieldNames } from "@fieldpeg/common/expressions/list-field-names.js";

import { buildAndInspect } from "../../test-support/run-fieldpeg.js";

const UNBOUNDED_MAGNITUDE = 2 ** 31 - 1;

function describeConstraints(field) {
  const constraints = field.constraints ?? [];
  const isSoftNotNull = ({ message }) =>
    message === "This should be filled in.";
  const expression = constraints.find(
    (constraint) => !isSoftNotNull(constraint),
  );
  return {
    ...(field.required && { not_null: "hard" }),
    ...(constraints.some(isSoftNotNull) && { not_null: "soft" }),
    ...(field.unique && { unique: "hard" }),
    ...(expression && { expression: expression.isHard ? "hard" : "soft" }),
  };
}

function checkField({ subject, field, expected, isReported, compareValues }) {
  const { name } = field;
  compareValues(
    `${subject} label`,
    field.label,
    expected.aliases[name] ?? name,
  );
  const expectedStrengths = Object.entries(
    expected.constraints[name] ?? {},
  ).map(([kind, { strength }]) => [kind, strength]);
  compareValues(
    `${subject} constraints`,
    describeConstraints(field),
    Object.fromEntries(expectedStrengths),
  );

  if (expected.ranges[name]) {
    const bounds = expected.ranges[name].map((bound) =>
      bound !== null && Math.abs(bound) < UNBOUNDED_MAGNITUDE ? bound : null,
    );
    compareValues(`${subject} range`, [field.min, field.max], bounds);
  }
  const keyList = expected.key_lists[name];
  if (keyList?.entries && !keyList.allow_multi) {
    const expectedEntries = keyList.entries.map(
      ([code, label]) => `${code}=${label ?? code}`,
    );
    compareValues(
      `${subject} key list`,
      field.entries?.map(({ code, label }) => `${code}=${label}`).sort(),
      expectedEntries.sort(),
    );
  } else if (keyList) {
    compareValues(`${subject} unusable key list is reported`, isReported, true);
  }
  if (expected.defaults[name])
    compareValues(
      `${subject} default is kept or reported`,
      Boolean(field.defaultValue) || isReported,
      true,
    );
  if (expected.widgets[name] === "ExternalResource")
    compareValues(`${subject} format`, field.format, "attachment");
  if (expected.widgets[name] === "Hidden")
    compareValues(`${subject} hidden`, field.hidden, true);
}

/**
 * Builds one QGIS project and compares the package with QGIS's reading of it.
 *
 * @param {object} options Those of `checkDataset`.
 */
export async function checkProject({
  sourcePath,
  expected: expectedProject,
  workingDirectory,
  compareValues,
}) {
  const { manifest, layers, report } = await buildAndInspect(
    workingDirectory,
    [sourcePath],
    process.env,
  );
  compareValues("CRS", manifest.crs, expectedProject.crs);
  compareValues(
    "layer order",
    manifest.layers.map(({ name }) => name),
    expectedProject.layer_tree_order.map(
      (id) => expectedProject.layers[id].name,
    ),
  );

  for (const expected of Object.values(expectedProject.layers)) {
    const layer = layers[expected.name];
    compareValues(`${layer.name} visible`, layer.visible, expected.visible);
    compareValues(
      `${layer.name} offline`,
      layer.offline,
      Boolean(expected.valid),
    );
    if (!layer.offline || layer.kind === "raster") continue;
    compareValues(
      `${layer.name} feature count`,
      layer.features.length,
      expected.feature_count,
    );
    compareValues(
      `${layer.name} has labels`,
      Boolean(layer.label),
      Boolean(expected.labeling_type),
    );
    compareValues(
      `${layer.name} scale range`,
      [layer.minScale, layer.maxScale].filter(Boolean).sort(),
      Object.values(expected.scale_range ?? [])
        .filter(Boolean)
        .sort(),
    );
    if (expected.renderer_attribute in layer.fieldsByName) {
      const fieldNames = layer.style.classes.flatMap(({ filter }) =>
        listFieldNames(filter),
      );
      compareValues(
        `${layer.name} style field`,
        fieldNames,
        expected.renderer_attribute,
        fieldNames.includes(expected.renderer_attribute),
      );
    }

    // The database assigns `fid`, so it is no form field.
    for (const name of Object.keys(expected.widgets).filter(
      (fieldName) => fieldName !== "fid",
    )) {
      const subject = `${layer.name}.${name}`;
      const field = layer.fieldsByName[name];
      const isReported = report.includes(subject);
      if (field)
        checkField({ subject, field, expected, isReported, compareValues });
      else
        compareValues(`${subject} is missing and reported`, isReported, true);
    }
  }
}
