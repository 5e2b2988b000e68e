import assert from "node:assert/strict";
import { test } from "node:test";

import { isExpressionTrue } from "@fieldpeg/common/expressions/evaluate-expression.js";

import {
  buildQgisLayer,
  buildQgisProject,
  createWidgets,
} from "../../../../test-support/sources/qgis-project.js";
import { openPackageFile } from "../../package/open-package-file.js";

const SPECIES_LOOKUP = { Layer: "species", Key: "code", Value: "label" };

async function buildFields(t, xml) {
  return (await buildQgisLayer(t, xml)).fieldsByName;
}

async function buildSpeciesField(t, widget, projectXml) {
  const { layers, report } = await buildQgisProject(t, {
    layers: [
      { xml: createWidgets({ species: widget }) },
      { name: "species", xml: "<previewExpression>genus</previewExpression>" },
    ],
    projectXml,
  });
  return { ...layers.trees.fieldsByName.species, report };
}

test("an alias becomes the label", async (t) => {
  assert.equal(
    (
      await buildFields(
        t,
        '<aliases><alias field="height" name="Height (m)"/></aliases>',
      )
    ).height.label,
    "Height (m)",
  );
});

test("a drag-and-drop form orders and groups its fields, and hides the others", async (t) => {
  const { fields } = await buildQgisLayer(
    t,
    `<editorlayout>tablayout</editorlayout><attributeEditorForm>
    <attributeEditorContainer name="Size"><attributeEditorField name="height"/></attributeEditorContainer>
    <attributeEditorField name="name"/></attributeEditorForm>`,
  );
  assert.deepEqual(
    fields
      .filter(({ hidden }) => !hidden)
      .map(({ name, group }) => [name, group]),
    [
      ["height", "Size"],
      ["name", undefined],
    ],
  );
});

test("a nested group's heading includes its tab's name", async (t) => {
  const { fields } = await buildQgisLayer(
    t,
    `<editorlayout>tablayout</editorlayout><attributeEditorForm>
    <attributeEditorContainer name="Size"><attributeEditorContainer name="1"><attributeEditorField name="height"/>
    </attributeEditorContainer></attributeEditorContainer></attributeEditorForm>`,
  );
  assert.equal(fields[0].group, "Size · 1");
});

test("a field that is not editable is read-only", async (t) => {
  assert.equal(
    (
      await buildFields(
        t,
        '<editable><field name="name" editable="0"/></editable>',
      )
    ).name.readOnly,
    true,
  );
});

test("a range keeps a real bound and drops the type's extreme", async (t) => {
  const { height } = await buildFields(
    t,
    createWidgets({ height: ["Range", { Min: 0, Max: 2147483647 }] }),
  );
  assert.deepEqual([height.min, height.max], [0, null]);
});

test("hard not-null and unique constraints are enforced", async (t) => {
  const { name } = await buildFields(
    t,
    '<constraints><constraint field="name" constraints="3" notnull_strength="1" unique_strength="1"/></constraints>',
  );
  assert.deepEqual([name.required, name.unique], [true, true]);
});

test("a soft not-null constraint is a hint", async (t) => {
  const { name } = await buildFields(
    t,
    '<constraints><constraint field="name" constraints="1" notnull_strength="2"/></constraints>',
  );
  assert.deepEqual([name.required, name.constraints[0].isHard], [false, false]);
});

test("an expression constraint carries its description", async (t) => {
  const { height } = await buildFields(
    t,
    `<constraints><constraint field="height" constraints="4" exp_strength="1"/></constraints>
    <constraintExpressions><constraint field="height" exp="height > 0" desc="Too low"/></constraintExpressions>`,
  );
  assert.deepEqual(height.constraints, [
    {
      expression: [">", ["field", "height"], ["literal", 0]],
      message: "Too low",
      isHard: true,
    },
  ]);
});

test("a generated primary key is never required", async (t) => {
  const { fid } = await buildFields(
    t,
    '<previewExpression>name || fid</previewExpression><constraints><constraint field="fid" constraints="3"/></constraints>',
  );
  assert.deepEqual([fid.required, fid.readOnly], [false, true]);
});

test("reads a default that is applied on update", async (t) => {
  const { name } = await buildFields(
    t,
    '<defaults><default field="name" expression="@user_full_name" applyOnUpdate="1"/></defaults>',
  );
  assert.deepEqual(
    [name.defaultValue, name.applyDefaultOnUpdate],
    [["variable", "user_name"], true],
  );
});

test("an unsupported default is reported", async (t) => {
  assert.match(
    (
      await buildQgisLayer(
        t,
        '<defaults><default field="height" expression="maximum(height)"/></defaults>',
      )
    ).report,
    /trees\.height: The default value is left out/,
  );
});

for (const [notation, map] of Object.entries({
  List: [{ Lime: 1 }, { None: "{2839923C-8B7D-419E-B84B-CA2FE9B80EC7}" }],
  Map: { Lime: 1 },
})) {
  test(`a value map in ${notation} notation becomes a key list`, async (t) => {
    assert.deepEqual(
      (await buildSpeciesField(t, ["ValueMap", { map }])).entries,
      [{ code: "1", label: "Lime" }],
    );
  });
}

test("a value relation becomes a key list in the order that it asks for", async (t) => {
  const { entries } = await buildSpeciesField(t, [
    "ValueRelation",
    { ...SPECIES_LOOKUP, OrderByValue: true },
  ]);
  assert.deepEqual(entries, [
    { code: "2", label: "Quercus robur" },
    { code: "1", label: "Tilia cordata" },
  ]);
});

test("a value relation's filter follows the form", async (t) => {
  const { entries, keyListFilter } = await buildSpeciesField(t, [
    "ValueRelation",
    { ...SPECIES_LOOKUP, FilterExpression: "genus = current_value('genus')" },
  ]);
  const offered = entries.filter(({ attributes }) =>
    isExpressionTrue(keyListFilter, {
      attributes,
      formAttributes: { genus: "Quercus" },
    }),
  );
  assert.deepEqual(
    offered.map(({ label }) => label),
    ["Quercus robur"],
  );
});

test("a value relation to a missing layer leaves a plain field and is reported", async (t) => {
  const { type, report } = await buildSpeciesField(t, [
    "ValueRelation",
    { ...SPECIES_LOOKUP, Layer: "lost" },
  ]);
  assert.equal(type, "int");
  assert.match(report, /trees\.species: The list of choices is left out/);
});

test("a multiple-choice value relation is read-only", async (t) => {
  assert.equal(
    (
      await buildSpeciesField(t, [
        "ValueRelation",
        { ...SPECIES_LOOKUP, AllowMulti: true },
      ])
    ).readOnly,
    true,
  );
});

test("a relation reference offers the parent rows by their display expression", async (t) => {
  const relationsXml =
    '<relations><relation id="r" referencedLayer="species"><fieldRef referencedField="code"/></relation></relations>';
  const { entries } = await buildSpeciesField(
    t,
    ["RelationReference", { Relation: "r" }],
    relationsXml,
  );
  assert.deepEqual(entries, [
    { code: "1", label: "Tilia" },
    { code: "2", label: "Quercus" },
  ]);
});

test("a check box on text keeps the office's two values", async (t) => {
  const { genus } = await buildFields(
    t,
    createWidgets({
      genus: ["CheckBox", { CheckedState: "ja", UncheckedState: "nein" }],
    }),
  );
  assert.deepEqual(
    genus.entries.map(({ code }) => code),
    ["ja", "nein"],
  );
});

test("the file of an attachment field is in the package", async (t) => {
  const { packagePath } = await buildQgisProject(t, {
    layers: [
      {
        xml: createWidgets({
          photo: [
            "ExternalResource",
            { RelativeStorage: 2, DefaultRoot: "DCIM" },
          ],
        }),
      },
    ],
    files: { "DCIM/lime.jpg": "lime" },
    sql: "UPDATE trees SET photo = 'lime.jpg'",
  });
  const reader = openPackageFile(packagePath);
  const { bytes } = reader.readAttachment("lime.jpg");
  reader.close();
  assert.equal(Buffer.from(bytes).toString(), "lime");
});

test("one attachment name for two different files is left out and reported", async (t) => {
  const createWidget = (DefaultRoot) => [
    "ExternalResource",
    { RelativeStorage: 2, DefaultRoot },
  ];
  const { report } = await buildQgisProject(t, {
    layers: [
      {
        xml: createWidgets({
          photo: createWidget("crowns"),
          genus: createWidget("leaves"),
        }),
      },
    ],
    files: { "crowns/1.jpg": "crown", "leaves/1.jpg": "leaf" },
    sql: "UPDATE trees SET photo = '1.jpg', genus = '1.jpg'",
  });
  assert.match(report, /1\.jpg: .*different files/);
});

for (const [setting, layerSettings, expectedLabels] of [
  ["offline", { offline: false }, undefined],
  ["exportFilter", { exportFilter: "code = 1" }, ["Tilia cordata"]],
  ["field export", { fields: { label: { export: false } } }, ["1", "2"]],
]) {
  test(`a key list honours the ${setting} setting of its layer`, async (t) => {
    const { layers } = await buildQgisProject(t, {
      layers: [
        { xml: createWidgets({ species: ["ValueRelation", SPECIES_LOOKUP] }) },
        { name: "species" },
      ],
      files: {
        "fieldpeg.json": {
          formatVersion: 1,
          sources: [{ path: "park.qgs" }],
          layers: { species: layerSettings },
        },
      },
    });
    assert.deepEqual(
      layers.trees.fieldsByName.species.entries?.map(({ label }) => label),
      expectedLabels,
    );
  });
}

test("a key list leaves out the rows outside the export area", async (t) => {
  const lookup = { Layer: "trees", Key: "name", Value: "name" };
  const { layers } = await buildQgisProject(t, {
    layers: [
      { name: "beds", xml: createWidgets({ name: ["ValueRelation", lookup] }) },
      { name: "trees" },
    ],
    files: {
      "fieldpeg.json": {
        formatVersion: 1,
        sources: [{ path: "park.qgs" }],
        exportArea: [8.05, 48.05, 9, 49],
      },
    },
  });
  assert.deepEqual(layers.beds.fieldsByName.name.entries, [
    { code: "Sapling", label: "Sapling" },
  ]);
});
