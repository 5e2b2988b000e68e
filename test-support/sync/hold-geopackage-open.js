// A child process that keeps a GeoPackage open in WAL mode, as QGIS does, and
// answers each IPC message with the rows of that SQL statement.

import { openDatabase } from "../../cli/lib/geopackage/open-database.js";

const database = openDatabase(process.argv[2]);
database.exec("PRAGMA journal_mode = WAL; PRAGMA wal_autocheckpoint = 0");
process.on("message", (sql) => process.send(database.prepare(sql).all()));
