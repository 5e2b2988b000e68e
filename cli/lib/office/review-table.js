import { createTable } from "../geopackage/create-table.js";
import { hasTable } from "../geopackage/open-database.js";

export const REVIEW_TABLE_NAME = "fieldpeg_review";
/** The `field` of a review row that holds a whole feature. */
export const WHOLE_FEATURE_NAME = "(feature)";

const COLUMNS = {
  layer: "TEXT",
  feature_id: "TEXT",
  field: "TEXT",
  value: "TEXT",
  reason: "TEXT",
  author: "TEXT",
  modified_at: "TEXT",
};

/** Keeps a field value that was not written to its row. Adding it again changes nothing. */
export function addReviewValue({
  table: { database, tableName },
  record,
  name,
  value,
  reason,
}) {
  if (!hasTable(database, REVIEW_TABLE_NAME)) {
    createTable(database, { tableName: REVIEW_TABLE_NAME, columns: COLUMNS });
    database.exec(
      `CREATE INDEX fieldpeg_review_feature ON ${REVIEW_TABLE_NAME} (feature_id)`,
    );
  }
  database
    .prepare(
      `INSERT INTO ${REVIEW_TABLE_NAME} (${Object.keys(COLUMNS)})
       SELECT :tableName, :id, :name, :text, :reason, :author, :modifiedAt
       WHERE NOT EXISTS (SELECT 1 FROM ${REVIEW_TABLE_NAME} WHERE feature_id = :id AND field = :name AND value IS :text)`,
    )
    .run({
      tableName,
      id: record.id,
      name,
      text:
        value === null || typeof value === "string"
          ? value
          : JSON.stringify(value),
      reason,
      author: record.author,
      modifiedAt: record.modifiedAt ?? null,
    });
}

/** Removes the review row of a feature that has now been written. */
export function removeFeatureReview({ table: { database }, id }) {
  if (!hasTable(database, REVIEW_TABLE_NAME)) return;
  database
    .prepare(
      `DELETE FROM ${REVIEW_TABLE_NAME} WHERE feature_id = ? AND field = ?`,
    )
    .run(id, WHOLE_FEATURE_NAME);
}
