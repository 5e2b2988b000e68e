import { isExpressionTrue } from "../expressions/evaluate-expression.js";

/**
 * Returns the indexes of the style classes that draw `feature`.
 *
 * @param {object | null} style
 * @param {{ attributes: object, geometry: object | null }} feature
 * @returns {number[]}
 */
export function matchStyleClasses(style, feature) {
  const classes = style?.classes ?? [];
  const classIndexes = [];
  for (let index = 0; index < classes.length; index++) {
    if (!isExpressionTrue(classes[index].filter, feature)) continue;
    classIndexes.push(index);
    if (!style.drawsAllMatches) break;
  }
  return classIndexes;
}
