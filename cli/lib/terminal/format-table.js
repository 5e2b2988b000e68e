/**
 * Returns `rows` as left-aligned columns.
 *
 * @param {unknown[][]} rows The first row is the header.
 */
export function formatTable(rows) {
  const widths = rows[0].map((_, columnIndex) =>
    Math.max(...rows.map((row) => String(row[columnIndex]).length)),
  );
  return rows
    .map((row) =>
      row
        .map((cell, columnIndex) => String(cell).padEnd(widths[columnIndex]))
        .join("  ")
        .trimEnd(),
    )
    .join("\n");
}
