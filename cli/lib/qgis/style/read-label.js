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
import { listOverrides } from "./data-defined.js";
import { flattenRules } from "./flatten-rules.js";
import { readColor } from "./read-color.js";

const CAPITALIZATION_FUNCTIONS = new Map([
  ["1", "upper"],
  ["2", "lower"],
  ["4", "title"],
  ["1004", "title"],
]);
const MIN_TEXT_SIZE_DP = 9;
/** Replaces a font size in map units, which would suit only one scale. */
const GROUND_TEXT_SIZE_DP = 11;
const MAX_HALO_WIDTH_DP = 3;
const LIGHT_COLOR_PATTERN = /^#([c-f].){2}/;
/** The value of `@map_scale` in labels, whose text is computed once. */
const LABEL_SCALE = 1000;
const UNIFORM_LABEL_NOTE = "All labels have one colour, size and placement.";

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

function readLabelRule(rule, { readExpression, addNote }) {
  const { fieldName, capitalization } = findAttributes(
    rule.settings,
    "text-style",
  );
  const variables = { map_scale: LABEL_SCALE };
  const text = readExpression(fieldName, {
    consequence: "Labels are left out",
    variables,
  });
  if (!text) return [];

  const overrides = listOverrides(findElement(rule.settings, "dd_properties"));
  const conditionText =
    overrides.find(({ name }) => name === "Show")?.text ?? "";
  const condition =
    conditionText &&
    readExpression(conditionText, {
      consequence: "Labels are always shown",
      variables,
    });
  if (overrides.some(({ name }) => name !== "Show"))
    addNote(UNIFORM_LABEL_NOTE);
  if ((fieldName + conditionText).includes("@map_scale"))
    addNote(`Labels read at every scale as they do at 1:${LABEL_SCALE}.`);
  const capitalize = CAPITALIZATION_FUNCTIONS.get(capitalization);
  return {
    ...readScaleRange(rule),
    settings: rule.settings,
    text: capitalize ? [capitalize, text] : text,
    filter: intersectFilters([
      rule.filter,
      condition && ["coalesce", condition, ["literal", true]],
    ]),
    hasVariableColor: overrides.some(
      ({ name }) => name === "Color" || name === "BufferColor",
    ),
  };
}

function readColors({ settings, readSize, addNote }) {
  const color =
    readColor(findAttributes(settings, "text-style").textColor)?.color ??
    "#000000";
  const buffer = {
    ...findAttributes(settings, "text-buffer"),
    ...findAttributes(settings, "text-style/text-buffer"),
  };
  const background = findAttributes(settings, "text-style/background");
  const contrastColor = LIGHT_COLOR_PATTERN.test(color) ? "#000000" : "#ffffff";
  if (isTrue(buffer.bufferDraw)) {
    const haloWidthDp = Math.min(
      readSize(buffer.bufferSize, buffer.bufferSizeUnits) / 2,
      MAX_HALO_WIDTH_DP,
    );
    return {
      color,
      haloColor: readColor(buffer.bufferColor)?.color ?? contrastColor,
      haloWidthDp,
    };
  }
  if (isTrue(background.shapeDraw)) {
    addNote("Label backgrounds are drawn as halos.");
    return {
      color,
      haloColor: readColor(background.shapeFillColor)?.color ?? contrastColor,
      haloWidthDp: MAX_HALO_WIDTH_DP,
    };
  }
  // Every label gets a halo, since crews read the map in sunlight.
  return { color, haloColor: contrastColor, haloWidthDp: 1 };
}

function readAppearance(rule, { qgisLayer, addNote }) {
  const { settings } = rule;
  const {
    fontSize,
    fontSizeUnit = "Point",
    fontWeight,
    forcedBold,
    namedStyle = "",
  } = findAttributes(settings, "text-style");
  const readSize = (text, unit) =>
    convertSize({
      size: readNumber(text, 0),
      unit,
      scale: chooseScale(rule),
      usesDegrees: qgisLayer.project.usesDegrees,
    });
  if (isGroundUnit(fontSizeUnit)) addNote(UNIFORM_LABEL_NOTE);
  return {
    sizeDp: isGroundUnit(fontSizeUnit)
      ? GROUND_TEXT_SIZE_DP
      : Math.max(readSize(fontSize, fontSizeUnit), MIN_TEXT_SIZE_DP),
    isBold:
      isBoldWeight(readNumber(fontWeight, 0)) ||
      isTrue(forcedBold) ||
      /bold/i.test(namedStyle),
    // Where the colour carries a meaning, the neutral default misleads less than any one of them.
    ...(!rule.hasVariableColor && readColors({ settings, readSize, addNote })),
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
