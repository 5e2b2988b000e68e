import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import { zipSync } from "fflate";
import { generateDamagedJson } from "../../../../test-support/sync/generate-damaged-json.js";
import { parseRecoveryFile } from "./parse-recovery-file.js";

const FUZZ_OPTIONS = { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 500) };
const FIXTURE_BYTES = readFileSync(
  new URL("../../../../test-support/fixtures/recovery-v1.zip", import.meta.url),
);

const { getMediaBytes, ...index } = (await parseRecoveryFile(FIXTURE_BYTES))
  .recovery;

function zipIndex(value) {
  return Buffer.from(
    zipSync(
      { "recovery.json": Buffer.from(JSON.stringify(value)) },
      { level: 0 },
    ),
  );
}

test("the recovery file of format version 1 opens whole", () => {
  const [[feature], [note]] = index.itemChains;
  assert.deepEqual(
    [
      feature.attributes.condition,
      note.text,
      getMediaBytes(note.media[0].id).toString(),
      index.discarded[0].attributes.name,
    ],
    [3, "Cover is cracked", "photo", "P-2"],
  );
});

test("a newer recovery file is refused with advice to upgrade", async () => {
  assert.match(
    (await parseRecoveryFile(zipIndex({ formatVersion: 2 }))).message,
    /Upgrade fieldpeg/,
  );
});

test("a file that claims to expand beyond the limit is refused unread", async () => {
  const bytes = Buffer.from(zipSync({ "recovery.json": Buffer.alloc(1_000) }));
  const uncompressedSizeOffset = bytes.indexOf("PK\x01\x02") + 24;
  bytes.writeUInt32LE(4e9, uncompressedSizeOffset);
  assert.match(
    (await parseRecoveryFile(bytes)).message,
    /limit of 100000000 bytes/,
  );
});

test("damaged bytes give the original items or a message, never altered items", async () => {
  const property = fc.asyncProperty(
    fc.nat(FIXTURE_BYTES.length),
    fc.nat(4),
    fc.uint8Array({ maxLength: 4 }),
    async (start, length, inserted) => {
      const result = await parseRecoveryFile(
        Buffer.concat([
          FIXTURE_BYTES.subarray(0, start),
          inserted,
          FIXTURE_BYTES.subarray(start + length),
        ]),
      );
      if (result.ok)
        assert.deepEqual(result.recovery.itemChains, index.itemChains);
      else assert.match(result.message, /^damaged, or not a recovery file/);
    },
  );
  await fc.assert(property, FUZZ_OPTIONS);
});

test("a damaged index gives usable items or a message", async () => {
  const property = fc.asyncProperty(
    generateDamagedJson(index),
    async (damagedIndex) => {
      const result = await parseRecoveryFile(zipIndex(damagedIndex));
      if (result.ok)
        assert.ok(
          result.recovery.itemChains
            .flat()
            .every(({ id, media }) => id && media.every((item) => item.id)),
        );
      else assert.match(result.message, /Export it again|Upgrade fieldpeg/);
    },
  );
  await fc.assert(property, FUZZ_OPTIONS);
});
