/**
 * Returns a Layer without data, with the members that every kind of layer has.
 *
 * @param {import("./list-layer-sources.js").LayerSource} layerSource
 * @param {object} members Replace the defaults; `id` is required.
 */
export function createLayer(layerSource, members) {
  return {
    id: members.id,
    name: layerSource.settings.name ?? layerSource.name,
    kind: layerSource.kind,
    geometryType: "none",
    offline: true,
    editable: false,
    visible: layerSource.settings.visible ?? layerSource.visible,
    order: layerSource.order,
    fields: [],
    recordLayerId: members.id,
    isSynchronized: false,
    hasZ: false,
    isMulti: false,
    locks: { add: false, delete: false, geometry: false, attributes: false },
    filter: null,
    minScale: null,
    maxScale: null,
    style: null,
    label: null,
    title: null,
    searchFields: [],
    attribution: null,
    opacity: 1,
    ...members,
  };
}
