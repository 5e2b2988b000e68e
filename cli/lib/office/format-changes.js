const MAX_LISTED_COUNT = 50;
const MAX_VALUE_LENGTH = 80;

/**
 * Collects what a publish or an import does to one layer.
 *
 * @param {string} name The layer's name.
 */
export function createChangeSummary(name) {
  const summary = {
    name,
    counts: { added: 0, changed: 0, deleted: 0 },
    lines: [],
    conflicts: [],
    warnings: [],
    /** `describeChange` is called only while the list is short enough to print. */
    addChange(action, describeChange) {
      summary.counts[action] += 1;
      if (summary.lines.length < MAX_LISTED_COUNT)
        summary.lines.push(`${action} ${describeChange()}`);
    },
  };
  return summary;
}

/** Names a feature by its primary key, as the desktop GIS shows it, or else by its id. */
export function formatFeatureName({ table, id, rowKey }) {
  return rowKey ? `${table.primaryKey} ${rowKey}` : id;
}

/** Returns the column name of a difference's field. */
export function getColumnName(table, { kind, name }) {
  return (
    (kind === "attribute" &&
      table.fields.find(({ key }) => key === name)?.name) ||
    name
  );
}

/** Returns a value on one short line. */
export function formatValue(value) {
  const text = value === null ? "empty" : JSON.stringify(value);
  return text.length > MAX_VALUE_LENGTH
    ? `${text.slice(0, MAX_VALUE_LENGTH)}…`
    : text;
}

/** Describes a note on one line. */
export function formatNote({ kind, text, author }) {
  return `${kind} note ${formatValue(text)}, by ${author}`;
}

/** Describes a `Difference`. `sideNames` names "mine" and "server". */
export function formatDifference({ kind, name, mine, server }, sideNames) {
  if (kind === "geometry")
    return `geometry: ${sideNames.mine} and ${sideNames.server} have different shapes`;
  if (kind === "deleted") {
    const [deleter, editor] = mine
      ? [sideNames.mine, sideNames.server]
      : [sideNames.server, sideNames.mine];
    return `deleted by ${deleter}, edited by ${editor}`;
  }
  return `${name}: ${sideNames.mine} ${formatValue(mine)}, ${sideNames.server} ${formatValue(server)}`;
}

/** Returns one line per field in which the office and the field conflict. */
export function formatConflict({ table, entry, row, differences }) {
  const featureName = formatFeatureName({
    table,
    id: entry.id,
    rowKey: row?.rowKey ?? entry.rowKey,
  });
  const sideNames = {
    mine: "office",
    server: `field (${entry.incoming.author})`,
  };
  return differences
    .map((difference) =>
      formatDifference(
        { ...difference, name: getColumnName(table, difference) },
        sideNames,
      ),
    )
    .map((text) => `  ${table.name}, ${featureName}, ${text}`)
    .join("\n");
}

/** Prints each layer's counts, in a dry run its changes, and then warnings and conflicts. */
export function printSummaries({ output, summaries, isDryRun }) {
  for (const { name, counts, lines } of summaries) {
    const totalCount = counts.added + counts.changed + counts.deleted;
    if (totalCount === 0) continue;
    output.printResult(
      `${name}: ${counts.added} added, ${counts.changed} changed, ${counts.deleted} deleted`,
    );
    if (!isDryRun) continue;
    for (const line of lines) output.printResult(`  ${line}`);
    if (totalCount > lines.length)
      output.printResult(`  and ${totalCount - lines.length} more`);
  }
  for (const warning of summaries.flatMap(({ warnings }) => warnings))
    output.printResult(warning);

  const conflicts = summaries.flatMap((summary) => summary.conflicts);
  if (conflicts.length === 0) return;
  output.printResult(
    `Conflicts: ${conflicts.length}. These fields are left as they are on each side.`,
  );
  for (const conflict of conflicts) output.printResult(conflict);
  output.printResult(
    'Decide with "fieldpeg import --keep office" or "fieldpeg import --keep field".',
  );
}
