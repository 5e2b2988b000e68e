import assert from "node:assert/strict";
import { test } from "node:test";

import { buildAndInspect } from "../../../../test-support/run-fieldpeg.js";
import {
  createDirectory,
  createPoint,
  listValues,
} from "../../../../test-support/sources/source-files.js";

async function buildCsv(t, content, source = { crs: "EPSG:4326" }) {
  const directory = createDirectory(t, {
    "trees.csv": content,
    "fieldpeg.json": {
      formatVersion: 1,
      sources: [{ path: "trees.csv", ...source }],
    },
  });
  const { layers, report } = await buildAndInspect(directory);
  return { ...layers.trees, report };
}

const HEADER = "code,x,y,height,planted";
const ROW = "007,8.25,48.125,1234.5,2021-03-25";

for (const [variant, content] of Object.entries({
  "no irregularity": `${HEADER}\n${ROW}\n`,
  "a BOM and CRLF": `\ufeff${HEADER}\r\n${ROW}\r\n`,
  "empty rows": `\n${HEADER}\n,,,,\n${ROW}\n\n`,
  "a title above the header": `Tree survey, 2021\n\n${HEADER}\n${ROW}`,
  tabs: `${HEADER}\n${ROW}`.replaceAll(",", "\t"),
  "semicolons and decimal commas":
    "code;x;y;height;planted\n007;8,25;48,125;1.234,5;25.03.2021",
  "American numbers and dates": `${HEADER}\n007,8.25,48.125,"1,234.5",3/25/2021`,
})) {
  test(`a CSV file with ${variant} gives the clean result`, async (t) => {
    const { features } = await buildCsv(t, content);
    assert.deepEqual(
      features.map(({ geometry, properties }) => ({ geometry, ...properties })),
      [
        {
          geometry: createPoint(8.25, 48.125),
          code: "007",
          x: 8.25,
          y: 48.125,
          height: 1234.5,
          planted: "2021-03-25",
        },
      ],
    );
  });
}

test("latitude and longitude columns in any letter case need no CRS", async (t) => {
  assert.deepEqual(
    (await buildCsv(t, "LATITUDE,Longitude\n48,8", {})).features[0].geometry,
    createPoint(8, 48),
  );
});

test("X and Y columns need a CRS", async (t) => {
  await assert.rejects(
    buildCsv(t, "X,Y\n8,48", {}),
    /trees\.csv: .*no coordinate reference system/,
  );
});

test("xField and yField name other coordinate columns", async (t) => {
  const { features } = await buildCsv(t, "n,e\n48,8", {
    crs: "EPSG:4326",
    xField: "e",
    yField: "n",
  });
  assert.deepEqual(features[0].geometry, createPoint(8, 48));
});

test("an arc in a WKT column becomes vertices on its circle", async (t) => {
  const { coordinates } = (
    await buildCsv(t, 'WKT,name\n"circularstring (7 48, 8 49, 9 48)",a')
  ).features[0].geometry;
  assert.ok(coordinates.length > 40);
  assert.ok(
    coordinates.every(
      ([x, y]) => y >= 48 && Math.abs(Math.hypot(x - 8, y - 48) - 1) < 1e-8,
    ),
  );
});

test("a row without coordinates is kept", async (t) => {
  assert.deepEqual(
    listValues(await buildCsv(t, "name,x,y\na,8,48\nb,,"), "name"),
    ["a", "b"],
  );
});

test("a file without coordinate columns is a table", async (t) => {
  const { geometryType, featureCount } = await buildCsv(
    t,
    "code;label\n1;Lime\n2;Oak",
  );
  assert.deepEqual([geometryType, featureCount], ["none", 2]);
});

test("an ambiguous date is kept as text and reported", async (t) => {
  const layer = await buildCsv(t, "x,y,planted\n8,48,01/02/2024");
  assert.deepEqual(listValues(layer, "planted"), ["01/02/2024"]);
  assert.match(layer.report, /"01\/02\/2024" can be read in two ways/);
});

for (const [fault, content, message] of [
  [
    "a coordinate that is no number",
    "x,y\n8,48\neast,48",
    /row 3: the coordinates "east" and "48"/,
  ],
  [
    "malformed WKT",
    "wkt,name\nPOINT (8 48),a\n\nPOINT (8,b",
    /row 4: the geometry is not valid WKT/,
  ],
  ["an unquoted decimal comma", "x,y\n8,25,48,5", /row 2 has more values/],
  [
    "an unclosed quote",
    'name,x,y\n"a,8,48\nb,8,48',
    /row 2: Quoted field unterminated/,
  ],
  [
    "Windows-1252 text",
    Buffer.from("name,x,y\nMühlweg,8,48", "latin1"),
    /cannot be decoded as UTF-8.*"encoding"/,
  ],
]) {
  test(`${fault} is refused with its cause`, async (t) => {
    await assert.rejects(buildCsv(t, content), message);
  });
}

test("1.250 in a file with semicolons and no other decimals is kept as text and reported", async (t) => {
  const layer = await buildCsv(t, "x;y;depth\n8;48;1.250");
  assert.deepEqual(listValues(layer, "depth"), ["1.250"]);
  assert.match(layer.report, /"1\.250" can be read in two ways/);
});

test("a coordinate with three decimals has no thousands separator", async (t) => {
  const { features } = await buildCsv(t, "lat;lon\n48.123;8.456");
  assert.deepEqual(features[0].geometry, createPoint(8.456, 48.123));
});

test("an X column is not paired with a latitude column", async (t) => {
  const { features } = await buildCsv(t, "x,lat,lon\n4,48,8");
  assert.deepEqual(features[0].geometry, createPoint(8, 48));
});

test("windows-1252 text keeps the characters that Latin-1 lacks", async (t) => {
  const content = Buffer.from("name,lat,lon\n\x84A\x93 \x80,48,8", "latin1");
  const layer = await buildCsv(t, content, { encoding: "windows-1252" });
  assert.deepEqual(listValues(layer, "name"), ["„A“ €"]);
});
