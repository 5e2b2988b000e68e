import { isExpressionTrue } from "@fieldpeg/common/expressions/evaluate-expression.js";
import { getGeometryType } from "@fieldpeg/common/validation/validate-geometry.js";

/**
 * Lists the Sync screen's rows: conflicts, then errors, then other pending
 * items, each group under a heading.
 *
 * @returns {{ rows: { key: string, heading?: string, item?: object, conflict?: object }[], disjointConflictCount: number }}
 */
export function listSyncRows({ replica, manifest }) {
  const createItem = ({ type, id, record }) => ({
    type,
    id,
    record,
    layerId:
      type === "feature" ? findMapLayer(manifest, record)?.id : undefined,
  });
  const createPendingRow = (pendingItem) => ({
    key: pendingItem.id,
    item: createItem(pendingItem),
  });

  const conflicts = replica.listConflicts();
  const pendingItems = replica
    .listPendingItems()
    .filter(({ record }) => !record.hasConflict);
  const rowsByHeading = {
    Conflicts: conflicts.map((conflict) => ({
      // Choices made for one server version must not carry over to the next.
      key: `${conflict.id}/${conflict.serverVersion.serverVersion}`,
      item: createItem({ ...conflict, record: conflict.localVersion }),
      conflict,
    })),
    "Not sent": pendingItems.filter(({ error }) => error).map(createPendingRow),
    "Waiting to be sent": pendingItems
      .filter(({ error }) => !error)
      .map(createPendingRow),
  };

  return {
    rows: Object.entries(rowsByHeading).flatMap(([heading, rows]) =>
      rows.length > 0 ? [{ key: heading, heading }].concat(rows) : [],
    ),
    disjointConflictCount: conflicts.filter(({ differences }) =>
      differences.every(({ changedBy }) => changedBy !== "both"),
    ).length,
  };
}

// Several map layers can share one table, split by geometry type or by a filter.
function findMapLayer(manifest, feature) {
  const layers = manifest.layers.filter(
    (layer) => layer.offline && layer.recordLayerId === feature.layerId,
  );
  const geometryType = getGeometryType(feature.geometry);
  return (
    layers.find(
      (layer) =>
        layer.geometryType === geometryType &&
        isExpressionTrue(layer.filter ?? null, feature),
    ) ?? layers[0]
  );
}
