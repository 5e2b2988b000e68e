/**
 * Returns the content to store for a mutation: its own, plus what the record
 * holds that the author could not change. Merging the result again changes nothing,
 * which lets a replay be compared with its stored revision.
 *
 * @param {import("./parse-item.js").Mutation} mutation
 * @param {object} [storedContent] Absent for a new record.
 */
export function mergeStoredContent(
  { item, content, fieldNames },
  storedContent,
) {
  if (!storedContent) return content;
  const merged = { ...content };

  if (item.baseMediaIds && storedContent.media.length > 0) {
    const seenIds = [
      ...item.baseMediaIds,
      ...content.media.map(({ id }) => id),
    ];
    merged.media = [
      ...content.media,
      ...storedContent.media.filter(({ id }) => !seenIds.includes(id)),
    ];
  }

  // Notes and office edits have no package, so nothing else is hidden from them.
  if (!fieldNames) return merged;
  for (const name of Object.keys(storedContent.attributes)) {
    if (!fieldNames.has(name))
      merged.attributes = {
        ...merged.attributes,
        [name]: storedContent.attributes[name],
      };
  }
  if (storedContent.excluded) merged.excluded = true;
  if (storedContent.isGeometryReadOnly) merged.isGeometryReadOnly = true;
  return merged;
}
