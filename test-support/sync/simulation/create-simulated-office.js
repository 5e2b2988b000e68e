import assert from "node:assert/strict";
import { ApiError } from "@fieldpeg/common/api/api-error.js";
import { createGeoPackage } from "../../../cli/lib/geopackage/create-geopackage.js";
import { createTable } from "../../../cli/lib/geopackage/create-table.js";
import { encodeGeometry } from "../../../cli/lib/geopackage/encode-geometry.js";
import { importTables } from "../../../cli/lib/office/import/import-tables.js";
import { pushOfficeEdits } from "../../../cli/lib/office/publish/push-office-edits.js";
import { createOfficeSession } from "../../../cli/lib/office/store/create-office-session.js";
import { createTableSyncStore } from "../../../cli/lib/office/store/create-table-sync-store.js";
import { openGeoPackageFiles } from "../../../cli/lib/office/store/open-geopackage-files.js";
import { openSynchronizedTables } from "../../../cli/lib/office/store/open-synchronized-tables.js";
import { POINT } from "../test-project.js";
import { createSimulatedLink } from "./create-simulated-link.js";

const USERNAME = "office";
const KILL_MESSAGE = "killed";
const GEOMETRY_COLUMN = { typeName: "POINT", srsId: 4326 };
const TEXT_FIELD_NAMES = ["name", "remark"];
const FIELDS = [
  ...TEXT_FIELD_NAMES.map((name) => ({ name, key: name, type: "text" })),
  { name: "condition", key: "condition", type: "int" },
];
// The path must exist, but the GeoPackage registered under it is in memory.
const TABLE = {
  layerId: "manholes",
  name: "Manholes",
  path: import.meta.filename,
  tableName: "manholes",
  layerKeys: [],
  fields: FIELDS,
};
const CONTEXT = {
  workingDirectory: import.meta.dirname,
  output: { startProgress: () => ({ increment() {}, stop() {} }) },
};

/** The real publish and import steps on a GeoPackage in memory, with an editor who changes its rows. */
export async function createSimulatedOffice({ server, createValue }) {
  const { projectId } = server;
  const link = createSimulatedLink({
    server,
    user: { id: USERNAME, username: USERNAME, role: "editor" },
  });
  const files = openGeoPackageFiles({ isDryRun: false });
  const { database } = files.getFile(TABLE.path, () =>
    createGeoPackage(":memory:"),
  );
  const seenValues = new Set([null]);
  const lastValuesByCell = new Map();
  let remainingWriteCount = Infinity;
  let tables = null;

  const listRows = () => database.prepare("SELECT * FROM manholes").all();

  async function runCommand(operation) {
    try {
      const publication = { serverId: "server", projectId, tables: [TABLE] };
      tables ??= await openSynchronizedTables({
        files,
        publication,
        settings: {},
        context: CONTEXT,
      });
      const session = await createOfficeSession({
        store: createTableSyncStore(tables),
        server: link.apiClient,
        projectId,
      });
      await operation({ session, tables });
    } catch (error) {
      if (error.message === KILL_MESSAGE) tables = null;
      else if (
        !(error instanceof ApiError) &&
        !error.message.startsWith("Devices keep changing")
      )
        throw error;
    }
  }

  const publishEdits = () =>
    runCommand((run) =>
      pushOfficeEdits({ ...run, files, isConfirmed: true, context: CONTEXT }),
    );

  const importEdits = (keptSide) =>
    runCommand(async ({ session, tables: [table] }) => {
      await session.pushChanges();
      await session.pullChanges({ scope: "features" });
      for (const { incoming, rowKey } of table.entries.iterateIncoming()) {
        if (keptSide === "office") rememberValues(incoming.attributes);
        if (keptSide === "field") forgetEdits(rowKey);
      }
      await files.runTransactions(() =>
        importTables({ tables: [table], keptSide }),
      );
    });

  function rememberValues(attributes) {
    for (const name of TEXT_FIELD_NAMES) seenValues.add(attributes[name]);
  }

  function forgetEdits(fid) {
    for (const name of TEXT_FIELD_NAMES)
      lastValuesByCell.delete(`${fid} ${name}`);
  }

  function changeRow(index, change) {
    const rows = listRows();
    if (rows.length === 0) return;
    rememberValues(rows.at(index % rows.length));
    change(rows.at(index % rows.length).fid);
  }

  const actions = {
    sync: ({ outcomes, index }) =>
      link.continueRun(index % 2 === 0 ? publishEdits : importEdits, outcomes),
    resolve: ({ outcomes }) =>
      link.continueRun(() => importEdits("office"), outcomes),
    discard: ({ outcomes }) =>
      link.continueRun(() => importEdits("field"), outcomes),
    deliverLate: link.deliverLateRequests,
    kill({ index }) {
      remainingWriteCount = index;
    },
    create() {
      database
        .prepare("INSERT INTO manholes (geom, condition) VALUES (?, 50)")
        .run(encodeGeometry(POINT, GEOMETRY_COLUMN));
      actions.edit({ index: -1, fieldName: "remark" });
    },
    edit: ({ index, fieldName }) =>
      changeRow(index, (fid) => {
        const value = createValue();
        database
          .prepare(`UPDATE manholes SET ${fieldName} = ? WHERE fid = ?`)
          .run(value, fid);
        lastValuesByCell.set(`${fid} ${fieldName}`, value);
      }),
    toggleForm: (step) => actions.edit(step),
    delete: ({ index }) =>
      changeRow(index, (fid) => {
        database.prepare("DELETE FROM manholes WHERE fid = ?").run(fid);
        forgetEdits(fid);
      }),
  };

  createTable(database, {
    tableName: "manholes",
    columns: { name: "TEXT", remark: "TEXT", condition: "INTEGER" },
    geometryColumn: GEOMETRY_COLUMN,
  });
  actions.create();
  actions.create();
  await link.continueRun(publishEdits);

  // A kill rolls back the open transaction, as an error in a write does.
  database.function("is_killed", () => {
    remainingWriteCount -= 1;
    return Number(remainingWriteCount === -1);
  });
  database.function("throw_kill", () => {
    throw new Error(KILL_MESSAGE);
  });
  database.exec(`
    CREATE TRIGGER kill_on_entry BEFORE INSERT ON fieldpeg_records WHEN is_killed() BEGIN SELECT throw_kill(); END;
    CREATE TRIGGER kill_on_cursor BEFORE UPDATE ON fieldpeg_links WHEN is_killed() BEGIN SELECT throw_kill(); END;`);

  return {
    close: files.close,
    runStep: (step) => actions[step.action](step),
    async stopFaults() {
      remainingWriteCount = Infinity;
      await link.abortRun();
      await link.deliverLateRequests();
    },
    async settleWork() {
      await link.continueRun(() => importEdits("office"));
      await link.continueRun(publishEdits);
    },
    getState: () =>
      Object.fromEntries(
        listRows().map(({ fieldpeg_id: id, name, remark, condition }) => [
          id,
          { name, remark, condition },
        ]),
      ),
    checkInvariants() {
      const heldValues = [
        ...listRows(),
        ...server.history.map(({ attributes }) => attributes),
      ].flatMap(Object.values);
      for (const value of lastValuesByCell.values())
        assert.ok(
          heldValues.includes(value),
          "invariants 1 and 7: an office edit was lost",
        );
      for (const { result, previous, attributes, deleted } of server.history) {
        if (result.author !== USERNAME || !previous || previous.deleted)
          continue;
        const replacedNames = TEXT_FIELD_NAMES.filter(
          (name) => deleted || attributes[name] !== previous.attributes[name],
        );
        assert.ok(
          replacedNames.every((name) =>
            seenValues.has(previous.attributes[name]),
          ),
          "invariant 4: the office replaced an unseen value",
        );
      }
    },
  };
}
