import { intersectFilters } from "../../expressions/build-expression.js";
import { createLabel } from "../../project/create-style.js";
import {
  findAttributes,
  findElement,
  isTrue,
  readNumber,
  readScale,
} from "../xml-elements.js";
import { chooseScale, convertSize, isGroundUnit } from "./convert-size.js";
import { findTypicalValue, listOverrides } from "./data-defined.js";
import { flattenRules } from "./flatten-rules.js";
import { readColor } from "./read-color.js";

const CAPITALIZATION_FUNCTIONS = new Map([
  ["1", "upper"],
  ["2", "lower"],
  ["4", "title"],
  ["1004", "title"],
]);
const MIN_TEXT_SIZE_DP = 9;
const MAX_HALO_WIDTH_DP = 3;

/** Qt 5 weights run from 0 to 99, and Qt 6 weights from 100 to 900. */
function isBoldWeight(weight) {
  return weight >= 600 || (weight >= 63 && weight < 100);
}

function readScaleRange({ settings, minScale, maxScale }) {
  const { scaleVisibility, scaleMin, scaleMax } = findAttributes(
    settings,
    "rendering",
  );
  // Here QGIS names the limits after the denominators.
  return isTrue(scaleVisibility)
    ? {
        minScale: minScale ?? readScale(scaleMax),
        maxScale: maxScale ?? readScale(scaleMin),
      }
    : { minScale, maxScale };
}

function readLabelRule(rule, reader) {
  const range = readScaleRange(rule);
  const scale = chooseScale(range);
  const overrides = listOverrides(findElement(rule.settings, "dd_properties"));
  const { fieldName = "", capitalization } = findAttributes(
    rule.settings,
    "text-style",
  );
  const readExpression = (text, consequence) =>
    reader.readExpression(text, {
      consequence,
      variables: { map_scale: scale },
    });
  function readOverride(name) {
    const override = overrides.find((candidate) => candidate.name === name);
    return override
      ? readExpression(
          override.text,
          "A data-defined label setting is left out",
        )
      : null;
  }

  const text = readExpression(fieldName, "Labels are left out");
  if (!text) return [];
  if (overrides.some(({ name }) => name !== "Show"))
    reader.addNote("All labels have one colour, size and placement.");
  if (
    [fieldName, ...overrides.map((override) => override.text)].some((source) =>
      source.includes("@map_scale"),
    )
  ) {
    reader.addNote(
      `Labels read at every scale as they do at 1:${Math.round(scale)}.`,
    );
  }
  const capitalize = CAPITALIZATION_FUNCTIONS.get(capitalization);
  return {
    ...range,
    scale,
    settings: rule.settings,
    text: capitalize ? [capitalize, text] : text,
    filter: intersectFilters([rule.filter, readOverride("Show")]),
    colorExpression: readOverride("Color"),
  };
}

function readAppearance(
  { settings, scale, filter, colorExpression },
  { table, qgisLayer, addNote },
) {
  const style = findAttributes(settings, "text-style");
  const buffer = {
    ...findAttributes(settings, "text-buffer"),
    ...findAttributes(settings, "text-style/text-buffer"),
  };
  const background = findAttributes(settings, "text-style/background");
  const readSize = (text, unit) =>
    convertSize({
      size: readNumber(text, 0),
      unit,
      scale,
      usesDegrees: qgisLayer.project.usesDegrees,
    });
  const typicalColor =
    colorExpression &&
    readColor(findTypicalValue({ expression: colorExpression, table, filter }));
  if (isGroundUnit(style.fontSizeUnit))
    addNote("All labels have one colour, size and placement.");

  const color =
    (typicalColor ?? readColor(style.textColor))?.color ?? "#000000";
  // Every label gets a halo, since crews read the map in sunlight.
  const isLight = /^#([c-f].){2}/.test(color);
  let halo = { haloColor: isLight ? "#000000" : "#ffffff", haloWidthDp: 1 };
  if (isTrue(buffer.bufferDraw)) {
    halo = {
      haloColor: readColor(buffer.bufferColor)?.color ?? halo.haloColor,
      haloWidthDp: Math.min(
        readSize(buffer.bufferSize, buffer.bufferSizeUnits) / 2,
        MAX_HALO_WIDTH_DP,
      ),
    };
  } else if (isTrue(background.shapeDraw)) {
    addNote("Label backgrounds are drawn as halos.");
    halo = {
      haloColor: readColor(background.shapeFillColor)?.color ?? halo.haloColor,
      haloWidthDp: MAX_HALO_WIDTH_DP,
    };
  }
  return {
    color,
    sizeDp: Math.max(
      readSize(style.fontSize, style.fontSizeUnit ?? "Point"),
      MIN_TEXT_SIZE_DP,
    ),
    isBold:
      isBoldWeight(readNumber(style.fontWeight, 0)) ||
      isTrue(style.forcedBold) ||
      /bold/i.test(style.namedStyle ?? ""),
    ...halo,
  };
}

function listRules(labeling, reader) {
  const rules =
    labeling.attributes.type === "rule-based"
      ? flattenRules(findElement(labeling, "rules"), reader)
      : [{ element: labeling, filter: null, minScale: null, maxScale: null }];
  return rules
    .map((rule) => ({
      ...rule,
      settings: findElement(rule.element, "settings"),
    }))
    .filter(
      ({ settings }) =>
        findAttributes(settings, "text-style").fieldName &&
        findAttributes(settings, "rendering").drawLabels !== "0",
    )
    .flatMap((rule) => readLabelRule(rule, reader));
}

/**
 * Converts a QGIS layer's labeling to a Label.
 *
 * @param {import("../create-layer-reader.js").LayerReader} reader
 * @returns {object | null}
 */
export function readLabel(reader) {
  const { element } = reader.qgisLayer;
  const labeling = findElement(element, "labeling");
  const rules =
    labeling && element.attributes.labelsEnabled !== "0"
      ? listRules(labeling, reader)
      : [];
  if (rules.length === 0) return null;
  if (rules.length > 1)
    reader.addNote(
      "A feature gets the text of its first matching label rule, in the first rule's font, at the scales of any rule.",
    );

  const [firstRule] = rules;
  const uniteLimits = (name, chooseLimit) =>
    rules.every((rule) => rule[name])
      ? chooseLimit(...rules.map((rule) => rule[name]))
      : null;
  return createLabel({
    text: firstRule.filter
      ? [
          "case",
          ...rules.flatMap(({ filter, text }) => [
            filter ?? ["literal", true],
            text,
          ]),
        ]
      : firstRule.text,
    ...readAppearance(firstRule, reader),
    minScale: uniteLimits("minScale", Math.max),
    maxScale: uniteLimits("maxScale", Math.min),
  });
}
