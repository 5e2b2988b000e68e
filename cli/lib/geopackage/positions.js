function mapCoordinates(coordinates, mapPosition) {
  return typeof coordinates[0] === "number"
    ? mapPosition(coordinates)
    : coordinates.map((member) => mapCoordinates(member, mapPosition));
}

/**
 * Returns a copy of a GeoJSON geometry with each position replaced.
 *
 * @param {object} geometry
 * @param {(position: number[]) => number[]} mapPosition Called in vertex order.
 */
export function mapPositions(geometry, mapPosition) {
  const { type } = geometry;
  return type === "GeometryCollection"
    ? {
        type,
        geometries: geometry.geometries.map((member) =>
          mapPositions(member, mapPosition),
        ),
      }
    : { type, coordinates: mapCoordinates(geometry.coordinates, mapPosition) };
}

function collectPositions(coordinates, positions) {
  if (typeof coordinates[0] === "number") positions.push(coordinates);
  else for (const member of coordinates) collectPositions(member, positions);
  return positions;
}

/**
 * Returns the positions of a GeoJSON geometry, in vertex order.
 *
 * @param {object} geometry
 * @returns {number[][]}
 */
export function listPositions(geometry) {
  return geometry.type === "GeometryCollection"
    ? geometry.geometries.flatMap(listPositions)
    : collectPositions(geometry.coordinates, []);
}
