import { listMediaIds } from "@fieldpeg/common/sync/merge-records.js";
import { dequal } from "dequal/lite";
import { createTable } from "../../geopackage/create-table.js";
import { encodeGeometry } from "../../geopackage/encode-geometry.js";
import { hasTable } from "../../geopackage/open-database.js";
import { listPositions } from "../../geopackage/positions.js";
import { addDefaultStyle } from "../notes/add-default-style.js";
import { updateContents } from "../update-contents.js";
import { getPhotoPath } from "./photo-files.js";

const TABLE_NAME = "fieldpeg_media";
// Every GeoPackage must define EPSG:4326.
const GEOMETRY_COLUMN = { typeName: "POINT", srsId: 4326 };
const COLUMNS = {
  media_id: "TEXT",
  layer: "TEXT",
  owner_id: "TEXT",
  photo: "TEXT",
  author: "TEXT",
  captured_at: "DATETIME",
  remote_key: "TEXT",
  mime: "TEXT",
};

/** Returns a device's time as a GeoPackage DATETIME, or null if it is not one. */
export function toDateTime(text) {
  const isoText = text && new Date(text).toJSON();
  return /^\d{4}-/.test(isoText) ? isoText : null;
}

/**
 * Makes `fieldpeg_media` list exactly the photos of `record`, each as a point
 * where it was taken, or else at its owner.
 *
 * @returns {boolean} Whether the list changed.
 */
export function writeMediaRows({ database, layerName, record }) {
  if (!hasTable(database, TABLE_NAME)) {
    createTable(database, {
      tableName: TABLE_NAME,
      columns: COLUMNS,
      geometryColumn: GEOMETRY_COLUMN,
    });
    database.exec(
      `CREATE INDEX fieldpeg_media_owner ON ${TABLE_NAME} (owner_id)`,
    );
    addDefaultStyle({ database, tableName: TABLE_NAME });
  }
  const storedIds = database
    .prepare(`SELECT media_id FROM ${TABLE_NAME} WHERE owner_id = ?`)
    .all(record.id)
    .map((row) => row.media_id);
  const media = record.deleted ? [] : record.media;
  const mediaIds = listMediaIds({ media });
  if (dequal(storedIds.toSorted(), mediaIds.toSorted())) return false;

  database
    .prepare(
      `DELETE FROM ${TABLE_NAME} WHERE owner_id = ? AND media_id NOT IN (SELECT value FROM json_each(?))`,
    )
    .run(record.id, JSON.stringify(mediaIds));
  const insert = database.prepare(
    `INSERT INTO ${TABLE_NAME} (geom, ${Object.keys(COLUMNS)}) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
  );
  for (const mediaItem of media.filter(({ id }) => !storedIds.includes(id))) {
    const { id, capturedAt, remoteKey, mime } = mediaItem;
    const geometry = encodeGeometry(
      getPhotoPoint(mediaItem, record),
      GEOMETRY_COLUMN,
    );
    insert.run(
      geometry,
      id,
      layerName,
      record.id,
      getPhotoPath(mediaItem),
      record.author,
      toDateTime(capturedAt),
      remoteKey,
      mime,
    );
  }
  updateContents({ database, tableName: TABLE_NAME });
  return true;
}

/** Lists the photos that earlier imports recorded in a GeoPackage for one link's records. */
export function listImportedMedia({ database, link }) {
  if (!hasTable(database, TABLE_NAME)) return [];
  return database
    .prepare(
      `SELECT remote_key AS remoteKey, mime FROM ${TABLE_NAME}
       WHERE EXISTS (SELECT 1 FROM fieldpeg_records WHERE id = owner_id AND link_id = ?)`,
    )
    .all(link.id);
}

function getPhotoPoint({ lon, lat }, { geometry }) {
  const coordinates =
    lon !== null && lat !== null
      ? [lon, lat]
      : geometry && listPositions(geometry)[0];
  return coordinates ? { type: "Point", coordinates } : null;
}
