import {
  getLayerGeometryType,
  listGeometryParts,
} from "../geopackage/geometry-types.js";
import { listPositions } from "../geopackage/positions.js";
import { iterateGeometries } from "./iterate-geometries.js";

const GEOMETRY_TYPES = ["point", "line", "polygon"];

/**
 * Returns what a table's geometries are. It reads them only if the column's
 * declaration leaves that open.
 *
 * @param {object} table
 * @returns {{ geometryTypes: string[], hasZ: boolean, isMulti: boolean }}
 *   `geometryTypes` has one item for each layer that the table becomes.
 */
export function summarizeGeometries(table) {
  const { geometryColumn, filePath } = table;
  if (!geometryColumn)
    return { geometryTypes: ["none"], hasZ: false, isMulti: false };

  const declaredType = getLayerGeometryType(geometryColumn.typeName);
  // A Shapefile declares lines and polygons as single-part, and allows any number of parts.
  const isShapefile = /\.(shp|zip)$/i.test(filePath);
  let isMulti =
    geometryColumn.typeName.startsWith("MULTI") ||
    (isShapefile && declaredType !== "point");
  let { hasZ } = geometryColumn;
  if (declaredType && hasZ === geometryColumn.allowsZ)
    return { geometryTypes: [declaredType], hasZ, isMulti };

  const foundTypes = new Set();
  for (const geometry of iterateGeometries(table)) {
    for (const part of listGeometryParts(geometry))
      foundTypes.add(getLayerGeometryType(part.type));
    isMulti ||= geometry.type.startsWith("Multi");
    hasZ ||= listPositions(geometry)[0].length > 2;
  }
  const geometryTypes = GEOMETRY_TYPES.filter((type) => foundTypes.has(type));
  return {
    geometryTypes:
      geometryTypes.length > 0 ? geometryTypes : [declaredType ?? "point"],
    hasZ,
    isMulti,
  };
}
