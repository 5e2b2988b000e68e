import { intersectFilters } from "../../expressions/build-expression.js";
import {
  createDefaultSymbol,
  createStyleClass,
} from "../../project/create-style.js";
import {
  findAttributes,
  findElement,
  findElements,
  isTrue,
  readNumber,
  readProperties,
} from "../xml-elements.js";
import { chooseScale, isGroundUnit } from "./convert-size.js";
import {
  convertSymbolLayer,
  isConvertibleSymbolLayer,
  isPlainSymbolLayer,
} from "./convert-symbol-layer.js";
import {
  combineBranches,
  findTypicalValue,
  listBranches,
  listOverrides,
} from "./data-defined.js";
import { readColor, readOpacity } from "./read-color.js";

/** The symbol layer properties that each data-defined override replaces. */
const OVERRIDDEN_PROPERTIES = new Map([
  ["fillColor", ["color"]],
  ["outlineColor", ["outline_color", "line_color"]],
  ["outlineWidth", ["outline_width", "line_width"]],
  ["size", ["size"]],
  ["fillStyle", ["style"]],
  ["outlineStyle", ["outline_style", "line_style"]],
]);
/** A size in ground units is drawn in steps, with one class between each two of these scales. */
const STEP_SCALES = [750, 2000, 5000, 15_000];

function readSymbolLayers(symbolElement, { addNote }) {
  const layers = findElements(symbolElement, "layer")
    .filter(({ attributes }) => attributes.enabled !== "0")
    .map((element) => ({
      element,
      className: element.attributes.class,
      properties: readProperties(element),
    }));
  const isDisplaced = ({ properties }) => /[1-9]/.test(properties.offset ?? "");
  const isCentral = (layer) =>
    isPlainSymbolLayer(layer.className) &&
    !(isDisplaced(layer) && layer.className === "SimpleMarker");
  const isMarkerChain = ({ className, properties }) =>
    className === "MarkerLine" &&
    /\b(interval|vertex|innerVertices)\b/i.test(
      properties.placements ?? properties.placement,
    );
  const keptLayers = layers.some(isCentral)
    ? layers.filter((layer) => isCentral(layer) || isMarkerChain(layer))
    : layers;

  if (keptLayers.length < layers.length)
    addNote("Icons and ornaments on top of a simple symbol are left out.");
  const hasEffect = (layer) =>
    isDisplaced(layer) ||
    readNumber(layer.properties.angle) ||
    isTrue(findAttributes(layer.element, "effect").enabled);
  if (keptLayers.some(hasEffect))
    addNote("Symbol offsets, rotations and shadows are left out.");
  return keptLayers;
}

function convertSymbol({
  symbolElement,
  reader,
  layers = readSymbolLayers(symbolElement, reader),
  scale,
}) {
  return layers.flatMap((layer) => {
    const subSymbolElement = findElement(layer.element, "symbol");
    return (
      convertSymbolLayer({
        ...layer,
        subSymbols: subSymbolElement
          ? convertSymbol({ symbolElement: subSymbolElement, scale, reader })
          : [],
        opacity: readOpacity(symbolElement.attributes.alpha),
        scale,
        usesDegrees: reader.qgisLayer.project.usesDegrees,
        addNote: reader.addNote,
      }) ?? []
    );
  });
}

function readOverride({ name, text, hasAssistant }, { filter, scale, reader }) {
  const { table, addNote, readExpression } = reader;
  const consequence = "A data-defined symbol setting is left out";
  if (!OVERRIDDEN_PROPERTIES.has(name) || hasAssistant) {
    addNote(
      "Data-defined symbol settings other than colours, sizes and pen styles are left out.",
    );
    return null;
  }
  const expression = readExpression(text, {
    consequence,
    // `@value` is the constant property, which a null result keeps.
    variables: { map_scale: scale, value: null },
  });
  if (!expression) return null;

  const isColor = name.endsWith("Color");
  const typicalBranches = [
    { condition: null, value: findTypicalValue({ expression, table, filter }) },
  ];
  // A computed size would multiply the classes for differences that hardly show.
  const branches =
    isColor || ["case", "literal"].includes(expression[0])
      ? listBranches(expression, table)
      : null;
  if (!branches)
    addNote(
      "A data-defined size or colour is drawn with its most common value.",
    );
  if (
    isColor &&
    branches?.some(({ value }) => value !== null && !readColor(value))
  )
    addNote(`${consequence}: colours must be given as numbers.`);
  return {
    propertyNames: OVERRIDDEN_PROPERTIES.get(name),
    isColor,
    branches: branches ?? typicalBranches,
    typicalBranches,
  };
}

/** Returns the symbol layers with constant properties, for each combination of data-defined values. */
function listVariants(layers, options) {
  const overrides = layers.flatMap((layer) =>
    listOverrides(findElement(layer.element, "data_defined_properties"))
      .map((override) => readOverride(override, options))
      .filter(Boolean)
      .map((override) => ({ ...override, layer })),
  );
  let combinations = combineBranches(overrides.map(({ branches }) => branches));
  if (!combinations) {
    options.reader.addNote(
      "A data-defined size or colour is drawn with its most common value.",
    );
    combinations = combineBranches(
      overrides.map(({ typicalBranches }) => typicalBranches),
    );
  }

  return combinations.map(({ conditions, values }) => ({
    conditions,
    layers: layers.map((layer) => {
      const entries = overrides.flatMap((override, index) => {
        const isUsable =
          override.layer === layer &&
          (override.isColor
            ? readColor(values[index])
            : values[index] !== null);
        return isUsable
          ? override.propertyNames.map((name) => [name, String(values[index])])
          : [];
      });
      return {
        ...layer,
        properties: { ...layer.properties, ...Object.fromEntries(entries) },
      };
    }),
  }));
}

function listScaleRanges(layers, { minScale, maxScale }, { addNote }) {
  const hasGroundSize = layers.some(({ properties }) =>
    ["line_width", "outline_width", "size"].some(
      (name) =>
        isGroundUnit(properties[`${name}_unit`]) &&
        readNumber(properties[name]) > 0,
    ),
  );
  if (!hasGroundSize) return [{ minScale, maxScale }];
  addNote("Sizes in map units change in steps as the map is zoomed.");
  const limits = [
    maxScale,
    ...STEP_SCALES.filter(
      (scale) =>
        scale > (maxScale ?? 0) * 1.5 && scale * 1.5 < (minScale ?? Infinity),
    ),
    minScale,
  ];
  return limits
    .slice(1)
    .map((limit, index) => ({ minScale: limit, maxScale: limits[index] }));
}

/**
 * Converts one QGIS symbol to style classes. A Symbol is constant, so a symbol
 * that depends on attributes or on the scale becomes several classes with one label.
 *
 * @param {object} rule
 * @param {import("../xml-elements.js").Element} rule.symbolElement
 * @param {string} [rule.label]
 * @param {Array | null} [rule.filter]
 * @param {number | null} [rule.minScale]
 * @param {number | null} [rule.maxScale]
 * @param {import("../create-layer-reader.js").LayerReader & { geometryType: string }} reader
 */
export function readSymbolClasses(
  {
    symbolElement,
    label = "",
    filter = null,
    minScale = null,
    maxScale = null,
  },
  reader,
) {
  const layers = readSymbolLayers(symbolElement, reader);
  if (
    layers.length > 0 &&
    !layers.some(({ className }) => isConvertibleSymbolLayer(className))
  ) {
    reader.addNote(
      `${layers[0].className} symbols are drawn in a plain grey style.`,
    );
    return [
      createStyleClass({
        label,
        filter,
        minScale,
        maxScale,
        symbols: [createDefaultSymbol(reader.geometryType, null)],
      }),
    ];
  }
  return listScaleRanges(layers, { minScale, maxScale }, reader).flatMap(
    (range) => {
      const scale = chooseScale(range);
      return listVariants(layers, { filter, scale, reader }).map((variant) =>
        createStyleClass({
          label,
          filter: intersectFilters([filter, ...variant.conditions]),
          ...range,
          symbols: convertSymbol({
            symbolElement,
            layers: variant.layers,
            scale,
            reader,
          }),
        }),
      );
    },
  );
}
