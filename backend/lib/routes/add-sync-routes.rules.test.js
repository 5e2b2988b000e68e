import assert from "node:assert/strict";
import { createContractTest } from "../../../test-support/sync/create-contract-test.js";
import {
  createFeatureItem,
  createManifest,
  createNextItem,
  createNoteItem,
  MANHOLE_ATTRIBUTES,
  POINT,
} from "../../../test-support/sync/test-project.js";

const MATERIAL_FIELD = {
  name: "material",
  label: "Material",
  type: "text",
  required: true,
};

const BACKTRACKING_EXPRESSION = [
  "~",
  ["field", "code"],
  ["literal", "^(a+)+$"],
];

const testContract = await createContractTest();

testContract(
  "a value outside its range is rejected with the field's label",
  async ({ pushFeature }) => {
    const { status, error } = await pushFeature(
      createFeatureItem({ attributes: { condition: 150 } }),
    );
    assert.equal(status, 422);
    assert.match(error.message, /^Condition: /);
  },
);

testContract(
  "a geometry of another type is rejected",
  async ({ pushFeature }) => {
    const geometry = {
      type: "LineString",
      coordinates: [POINT.coordinates, [8.1, 48]],
    };
    assert.equal(
      (await pushFeature(createFeatureItem({ geometry }))).status,
      422,
    );
  },
);

testContract("an area note needs a polygon", async ({ pushItems }) => {
  const { results } = await pushItems({
    notes: [createNoteItem({ kind: "area", geometry: POINT })],
  });
  assert.equal(results[0].status, 422);
});

testContract(
  "an edit of a read-only layer gets 403",
  async ({ pushFeature }) => {
    assert.equal(
      (await pushFeature(createFeatureItem({ layerId: "streets" }))).status,
      403,
    );
  },
);

testContract(
  "a layer that turned read-only still accepts edits",
  async ({ pushFeature, publishPackage }) => {
    await publishPackage(createManifest({ layerChanges: { editable: false } }));
    assert.equal(
      (await pushFeature(createFeatureItem({ packageVersion: 2 }))).status,
      200,
    );
  },
);

testContract("a worker's office edit gets 403", async ({ pushItems }) => {
  const { results } = await pushItems({
    features: [createFeatureItem({ packageVersion: null })],
  });
  assert.equal(results[0].status, 403);
});

async function editInvalidFeature(pushFeature, attributes) {
  const officeItem = createFeatureItem({
    packageVersion: null,
    attributes: { condition: 999 },
  });
  await pushFeature(officeItem);
  return pushFeature(
    createNextItem(officeItem, { packageVersion: 1, attributes }),
  );
}

testContract(
  "an invalid value from the office does not block an edit of another field",
  async ({ pushFeature }) => {
    const result = await editInvalidFeature(pushFeature, { depth: 3 });
    assert.equal(result.serverVersion, 2);
  },
);

testContract(
  "an invalid value cannot be replaced by another invalid value",
  async ({ pushFeature }) => {
    const result = await editInvalidFeature(pushFeature, { condition: 998 });
    assert.equal(result.status, 422);
  },
);

testContract(
  "invariant 11: a later schema does not reject an older package's edit",
  async ({ pushItems, publishPackage }) => {
    await publishPackage(createManifest({ extraFields: [MATERIAL_FIELD] }));
    const { results } = await pushItems({
      features: [1, 2].map((packageVersion) =>
        createFeatureItem({ packageVersion }),
      ),
    });
    assert.deepEqual(
      results.map(({ status }) => status),
      [200, 422],
    );
  },
);

testContract(
  "an attribute that the author's package lacks is preserved, also in a replay",
  async ({ pushFeature, pull }) => {
    const officeItem = createFeatureItem({
      packageVersion: null,
      attributes: { material: "clay" },
    });
    await pushFeature(officeItem);
    const fieldItem = {
      ...createNextItem(officeItem, { packageVersion: 1 }),
      attributes: MANHOLE_ATTRIBUTES,
    };
    assert.deepEqual(
      await pushFeature(fieldItem),
      await pushFeature(fieldItem),
    );
    assert.equal((await pull()).features[0].attributes.material, "clay");
  },
);

testContract(
  "an unknown packageVersion gets structural checks only",
  async ({ pushFeature }) => {
    assert.equal(
      (
        await pushFeature(
          createFeatureItem({
            packageVersion: 7,
            attributes: { condition: 150 },
          }),
        )
      ).status,
      200,
    );
  },
);

testContract(
  "an eleventh photo is rejected",
  async ({ pushFeature, uploadPhoto }) => {
    const media = await Promise.all(
      Array.from({ length: 11 }, () => uploadPhoto()),
    );
    assert.match(
      (await pushFeature(createFeatureItem({ media }))).error.message,
      /limit is 10/,
    );
  },
);

function createConstrainedManifest(expression) {
  return createManifest({
    extraFields: [
      {
        name: "code",
        type: "text",
        constraints: [{ expression, message: "Use only a.", isHard: true }],
      },
    ],
  });
}

testContract(
  "a constraint with a regular expression rejects a mismatch",
  async ({ pushFeature, publishPackage }) => {
    await publishPackage(createConstrainedManifest(BACKTRACKING_EXPRESSION));
    const { error } = await pushFeature(
      createFeatureItem({ packageVersion: 2, attributes: { code: "b" } }),
    );
    assert.equal(error.message, "code: Use only a.");
  },
);

testContract(
  "a constraint with exponential backtracking cannot stall the server",
  async ({ pushFeature, publishPackage }) => {
    await publishPackage(createConstrainedManifest(BACKTRACKING_EXPRESSION));
    const { status } = await pushFeature(
      createFeatureItem({
        packageVersion: 2,
        attributes: { code: `${"a".repeat(60)}!` },
      }),
    );
    assert.equal(status, 200);
  },
);

testContract(
  "a constraint that the server cannot evaluate fails no request",
  async ({ pushFeature, publishPackage }) => {
    await publishPackage(createConstrainedManifest(["newer_function", null]));
    assert.equal(
      (await pushFeature(createFeatureItem({ packageVersion: 2 }))).status,
      200,
    );
  },
);

testContract(
  "a field edit cannot change a read-only attribute",
  async ({ pushFeature, pull, publishPackage }) => {
    await publishPackage(
      createManifest({ extraFields: [{ ...MATERIAL_FIELD, readOnly: true }] }),
    );
    const officeItem = createFeatureItem({
      packageVersion: null,
      attributes: { material: "clay" },
    });
    await pushFeature(officeItem);
    await pushFeature(
      createNextItem(officeItem, {
        packageVersion: 2,
        attributes: { material: "gold" },
      }),
    );
    const [{ serverVersion, attributes }] = (await pull()).features;
    assert.deepEqual([serverVersion, attributes.material], [2, "clay"]);
  },
);
