import {
  complementFilter,
  createValueFilter,
  uniteFilters,
} from "../../expressions/build-expression.js";
import {
  createDefaultSymbol,
  createStyleClass,
} from "../../project/create-style.js";
import { findElement, findElements, readNumber } from "../xml-elements.js";
import { flattenRules } from "./flatten-rules.js";
import { readSymbolClasses } from "./read-symbol-classes.js";

const WRAPPER_NOTES = new Map([
  ["pointCluster", "Points are drawn singly instead of in clusters."],
  ["pointDisplacement", "Points are drawn singly instead of in clusters."],
  ["mergedFeatureRenderer", "Features are drawn singly instead of merged."],
  ["invertedPolygonRenderer", "Inverted polygons are drawn as outlines."],
]);

function findSymbol(renderer, name) {
  return findElements(renderer, "symbols/symbol").find(
    ({ attributes }) => attributes.name === name,
  );
}

function readClasses(rules, reader) {
  return rules
    .filter(({ symbolElement }) => symbolElement)
    .flatMap((rule) => readSymbolClasses(rule, reader));
}

function isRendered({ attributes }) {
  return attributes.render !== "false";
}

function readCategoryValues(category) {
  const values = findElements(category, "val");
  return (values.length > 0 ? values : [category]).map(
    ({ attributes: { value, type = "" } }) => {
      if (!value || type === "NULL") return null;
      return /double|long|int/i.test(type) ? readNumber(value) : value;
    },
  );
}

/** The category with an empty value takes all other values. */
function listCategoryRules(renderer, value) {
  const categories = findElements(renderer, "categories/category");
  const isCatchAll = (category) =>
    readCategoryValues(category).every((item) => item === null);
  const createRule = ({ attributes }, filter) => ({
    symbolElement: findSymbol(renderer, attributes.symbol),
    label: attributes.label || attributes.value || "Other",
    filter,
  });
  const listed = categories.filter((category) => !isCatchAll(category));
  const hiddenValues = listed
    .filter((category) => !isRendered(category))
    .flatMap(readCategoryValues);
  const catchAllFilter =
    hiddenValues.length > 0
      ? complementFilter(createValueFilter(value, hiddenValues))
      : null;
  return [
    ...listed
      .filter(isRendered)
      .map((category) =>
        createRule(
          category,
          createValueFilter(value, readCategoryValues(category)),
        ),
      ),
    ...categories
      .filter(isCatchAll)
      .filter(isRendered)
      .map((category) => createRule(category, catchAllFilter)),
  ];
}

function listRangeRules(renderer, value) {
  return findElements(renderer, "ranges/range")
    .filter(isRendered)
    .map(({ attributes: { symbol, label, lower, upper } }) => ({
      symbolElement: findSymbol(renderer, symbol),
      label,
      filter: [
        "and",
        [">=", value, ["literal", readNumber(lower, -Number.MAX_VALUE)]],
        ["<=", value, ["literal", readNumber(upper, Number.MAX_VALUE)]],
      ],
    }));
}

function readClassifiedStyle(renderer, listRules, reader) {
  const value = reader.readExpression(renderer.attributes.attr ?? "", {
    consequence: "Drawn in one colour",
  });
  return (
    value && {
      classes: readClasses(listRules(renderer, value), reader),
      drawsAllMatches: false,
    }
  );
}

function getSymbolLevel({ symbolElement }) {
  return findElements(symbolElement, "layer").reduce(
    (level, { attributes }) => Math.max(level, readNumber(attributes.pass, 0)),
    0,
  );
}

function readRuleStyle(renderer, reader) {
  let isRuleLeftOut = false;
  const rules = flattenRules(findElement(renderer, "rules"), {
    ...reader,
    onRuleLeftOut: () => (isRuleLeftOut = true),
  })
    .map((rule) => ({
      ...rule,
      label: rule.element.attributes.label,
      symbolElement: findSymbol(renderer, rule.element.attributes.symbol),
    }))
    .filter(({ symbolElement }) => symbolElement)
    .sort((left, right) => getSymbolLevel(left) - getSymbolLevel(right));
  const classes = readClasses(rules, reader);
  // The features of a rule that is left out must not vanish from the map.
  if (isRuleLeftOut) {
    const filter = complementFilter(
      uniteFilters(rules.map((rule) => rule.filter)),
    );
    classes.push(
      createStyleClass({
        label: "Other",
        filter,
        symbols: [createDefaultSymbol(reader.geometryType, null)],
      }),
    );
  }
  return { classes, drawsAllMatches: true };
}

function convertToOutlines({ classes, drawsAllMatches }) {
  const convertSymbol = (symbol) => ({
    ...symbol,
    fillColor: null,
    strokeColor: symbol.strokeColor ?? symbol.fillColor,
    strokeWidthDp: Math.max(symbol.strokeWidthDp, 1),
  });
  return {
    classes: classes.map((styleClass) => ({
      ...styleClass,
      symbols: styleClass.symbols.map(convertSymbol),
    })),
    drawsAllMatches,
  };
}

/**
 * Converts a `<renderer-v2>` to a Style.
 *
 * @param {import("../xml-elements.js").Element | undefined} renderer
 * @param {import("../create-layer-reader.js").LayerReader & { geometryType: string }} reader
 * @returns {object | null} Null if the layer should keep its default style.
 */
export function readRenderer(renderer, reader) {
  if (!renderer) return null;
  const { type } = renderer.attributes;
  if (WRAPPER_NOTES.has(type)) {
    reader.addNote(WRAPPER_NOTES.get(type));
    const style = readRenderer(findElement(renderer, "renderer-v2"), reader);
    return style && type === "invertedPolygonRenderer"
      ? convertToOutlines(style)
      : style;
  }
  switch (type) {
    case "nullSymbol":
      return { classes: [], drawsAllMatches: false };
    case "singleSymbol":
      return {
        classes: readClasses(
          [{ symbolElement: findElement(renderer, "symbols/symbol") }],
          reader,
        ),
        drawsAllMatches: false,
      };
    case "categorizedSymbol":
      return readClassifiedStyle(renderer, listCategoryRules, reader);
    case "graduatedSymbol":
      return readClassifiedStyle(renderer, listRangeRules, reader);
    case "RuleRenderer":
      return readRuleStyle(renderer, reader);
    default:
      reader.addNote(
        `Drawn in one colour: the ${type} renderer is not supported.`,
      );
      return null;
  }
}
