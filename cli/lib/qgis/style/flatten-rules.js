import {
  complementFilter,
  intersectFilters,
  uniteFilters,
} from "../../expressions/build-expression.js";
import { findElements, readScale } from "../xml-elements.js";
import { chooseScale } from "./convert-size.js";

function isElseRule({ attributes }) {
  return attributes.filter?.trim().toUpperCase() === "ELSE";
}

function intersectScaleRanges(parent, { scalemaxdenom, scalemindenom }) {
  const minScale = Math.min(
    parent.minScale ?? Infinity,
    readScale(scalemaxdenom) ?? Infinity,
  );
  const maxScale = Math.max(
    parent.maxScale ?? 0,
    readScale(scalemindenom) ?? 0,
  );
  return {
    minScale: minScale === Infinity ? null : minScale,
    maxScale: maxScale || null,
  };
}

function readOwnFilter(rule, range, reader) {
  const text = rule.attributes.filter?.trim();
  if (!text || isElseRule(rule)) return null;
  const filter = reader.readExpression(text, {
    consequence: `The rule "${rule.attributes.label ?? text}" is left out`,
    variables: { map_scale: chooseScale(range) },
  });
  if (!filter) reader.onRuleLeftOut?.();
  return filter ?? ["literal", false];
}

/** A rule that only groups others matches where one of them does. */
function readMatchFilter(rule, range, reader) {
  const children = findElements(rule, "rule");
  const isGroup = children.length > 0 && rule.attributes.symbol === undefined;
  return intersectFilters([
    readOwnFilter(rule, range, reader),
    isGroup &&
      uniteFilters(
        children.map((child) => readMatchFilter(child, range, reader)),
      ),
  ]);
}

/**
 * Lists the active rules below `parentElement`, each with the filter and scale
 * range that it inherits. ELSE matches where none of its siblings does.
 *
 * @param {import("../xml-elements.js").Element | undefined} parentElement
 * @param {import("../create-layer-reader.js").LayerReader & { onRuleLeftOut?: () => void }} reader
 * @returns {{ element: object, filter: Array | null, minScale: number | null, maxScale: number | null }[]}
 */
export function flattenRules(
  parentElement,
  reader,
  parent = { filter: null, minScale: null, maxScale: null },
) {
  const siblings = findElements(parentElement, "rule");
  return siblings
    .filter(
      ({ attributes }) =>
        attributes.checkstate !== "0" && attributes.active !== "0",
    )
    .flatMap((element) => {
      const range = intersectScaleRanges(parent, element.attributes);
      const ownFilter = isElseRule(element)
        ? complementFilter(
            uniteFilters(
              siblings
                .filter((sibling) => !isElseRule(sibling))
                .map((sibling) => readMatchFilter(sibling, range, reader)),
            ),
          )
        : readOwnFilter(element, range, reader);
      const rule = {
        element,
        filter: intersectFilters([parent.filter, ownFilter]),
        ...range,
      };
      return [rule, ...flattenRules(element, reader, rule)];
    });
}
