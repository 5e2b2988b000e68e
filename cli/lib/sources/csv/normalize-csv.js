import { writeFileSync } from "node:fs";

import Papa from "papaparse";

import { createNameAllocator } from "../../create-name-allocator.js";
import { createSourceError } from "../source-error.js";
import { inferColumns } from "./infer-columns.js";
import { readCsvTable } from "./read-csv-table.js";

export const WKT_COLUMN_NAME = "fieldpeg_wkt";

function readWkt({ row, columns, geometryColumns, filePath }) {
  const { wktIndex, xIndex, yIndex } = geometryColumns;
  if (wktIndex !== undefined)
    return (row.cells[wktIndex] ?? "").trim().replace(/^SRID=\d+;/i, "");
  const ordinates = [xIndex, yIndex].map((index) =>
    columns[index].normalizeCell(row.cells[index] ?? "").replace(",", "."),
  );
  if (ordinates.every((ordinate) => ordinate === "")) return "";
  if (
    !ordinates.every(
      (ordinate) => ordinate !== "" && Number.isFinite(Number(ordinate)),
    )
  ) {
    throw createSourceError(
      filePath,
      `row ${row.rowNumber}: the coordinates "${ordinates.join('" and "')}" are not two numbers.`,
    );
  }
  return `POINT (${ordinates.map(Number).join(" ")})`;
}

/**
 * Rewrites a CSV file as GDAL expects it: UTF-8, commas, decimal points, ISO
 * dates, the geometry as WKT, and the column types in a .csvt file.
 *
 * @param {object} options Those of `readCsvTable`, and:
 * @param {string} options.outputPath
 * @param {(message: string) => void} options.addNote
 * @returns {{ hasGeometry: boolean, isGeographic: boolean, geometryRowNumbers: (number | null)[] }}
 *   `geometryRowNumbers` holds the source row number of each output row that has a geometry.
 */
export function normalizeCsv({ outputPath, addNote, ...options }) {
  const { header, rows, delimiter, geometryColumns, isGeographic } =
    readCsvTable(options);
  const cellLists = header.map((_, index) =>
    rows.map(({ cells }) => cells[index] ?? ""),
  );
  const columns = inferColumns({ columns: cellLists, delimiter });
  const indexes = [...header.keys()].filter(
    (index) =>
      index !== geometryColumns?.wktIndex &&
      (header[index] !== "" || cellLists[index].some((cell) => cell.trim())),
  );
  for (const index of indexes.filter(
    (candidate) => columns[candidate].ambiguousValue,
  )) {
    addNote(
      `"${header[index]}" is kept as text, because "${columns[index].ambiguousValue}" can be read in two ways. Write dates as YYYY-MM-DD and numbers with one decimal separator.`,
    );
  }

  const allocateName = createNameAllocator(
    (name, number) => `${name}_${number}`,
  );
  const types = indexes.map((index) => columns[index].type);
  const lines = rows.map(({ cells }) =>
    indexes.map((index) => columns[index].normalizeCell(cells[index] ?? "")),
  );
  const names = indexes.map((index) => header[index] || `field_${index + 1}`);
  if (geometryColumns) {
    names.unshift(WKT_COLUMN_NAME);
    types.unshift("String");
    rows.forEach((row, index) =>
      lines[index].unshift(
        readWkt({ row, columns, geometryColumns, filePath: options.filePath }),
      ),
    );
    const emptyIndex = lines.findIndex(([wkt]) => wkt === "");
    if (emptyIndex >= 0)
      addNote(
        `Rows without coordinates, such as row ${rows[emptyIndex].rowNumber}, are kept but not drawn.`,
      );
  } else if (options.hasGeometry !== false) {
    addNote(
      'No coordinate columns were recognized, so it is a table without geometry. To name them, set "xField" and "yField", or "wktField", on its source.',
    );
  }
  writeFileSync(
    outputPath,
    Papa.unparse([names.map(allocateName), ...lines], { quotes: true }),
  );
  writeFileSync(`${outputPath}t`, types.join(","));
  return {
    hasGeometry: Boolean(geometryColumns),
    isGeographic,
    geometryRowNumbers: rows.map((row, index) =>
      lines[index][0] ? row.rowNumber : null,
    ),
  };
}
