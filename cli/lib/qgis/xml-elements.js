import { parseXml } from "../sources/parse-xml.js";
import { createSourceError } from "../sources/source-error.js";

/**
 * @typedef {object} Element
 * @property {string} name
 * @property {Record<string, string>} attributes
 * @property {Element[]} children
 * @property {string} text
 */

const MAX_DEPTH = 100;

function convertNode(node, depth, filePath) {
  if (depth > MAX_DEPTH)
    throw createSourceError(
      filePath,
      `its XML has more than ${MAX_DEPTH} levels of nesting.`,
    );
  const element = {
    name: node.nodeName,
    attributes: {},
    children: [],
    text: "",
  };
  for (const { name, value } of node.attributes)
    element.attributes[name] = value;
  for (let child = node.firstChild; child; child = child.nextSibling) {
    if (child.nodeType === child.ELEMENT_NODE)
      element.children.push(convertNode(child, depth + 1, filePath));
    else if (
      child.nodeType === child.TEXT_NODE ||
      child.nodeType === child.CDATA_SECTION_NODE
    )
      element.text += child.data;
  }
  return element;
}

/**
 * Parses XML into plain elements.
 *
 * @param {string} text
 * @param {string} filePath Named in errors.
 * @returns {Element} The root.
 */
export function parseElements(text, filePath) {
  return convertNode(parseXml(text, filePath).documentElement, 0, filePath);
}

/**
 * Returns the elements at a slash-separated path. Each step selects direct
 * children only, because alternate styles repeat the same elements further down.
 *
 * @param {Element | undefined} element
 * @param {string} elementPath
 * @returns {Element[]}
 */
export function findElements(element, elementPath) {
  return elementPath
    .split("/")
    .reduce(
      (parents, name) =>
        parents.flatMap((parent) =>
          parent.children.filter((child) => child.name === name),
        ),
      element ? [element] : [],
    );
}

/** Returns the first result of `findElements`, or undefined. */
export function findElement(element, elementPath) {
  return findElements(element, elementPath)[0];
}

/** Returns the trimmed text of the first element at `elementPath`, or "". */
export function findText(element, elementPath) {
  return findElement(element, elementPath)?.text.trim() ?? "";
}

/** Returns the attributes of the first element at `elementPath`, or an empty object. */
export function findAttributes(element, elementPath) {
  return findElement(element, elementPath)?.attributes ?? {};
}

/**
 * Returns the `<Option>` at a path of names in the option map of `element`.
 *
 * @param {Element | undefined} element
 * @param {...string} names
 */
export function findOption(element, ...names) {
  return names.reduce(
    (option, name) =>
      option?.children.find((child) => child.attributes.name === name),
    findElement(element, "Option"),
  );
}

/**
 * Returns the text-valued properties of `element`, in any of the three notations
 * that QGIS versions have used.
 *
 * @param {Element | undefined} element
 * @returns {Record<string, string | undefined>}
 */
export function readProperties(element) {
  return Object.fromEntries([
    ...findElements(element, "prop").map(({ attributes }) => [
      attributes.k,
      attributes.v,
    ]),
    ...findElements(element, "property").map(({ attributes }) => [
      attributes.key,
      attributes.value,
    ]),
    ...findElements(element, "Option/Option").map(({ attributes }) => [
      attributes.name,
      attributes.value,
    ]),
  ]);
}

/** Returns whether an XML value means true. */
export function isTrue(text) {
  return text === "1" || text?.toLowerCase() === "true";
}

/** Returns an XML value as a finite number, or `fallback`. */
export function readNumber(text, fallback = null) {
  return text && Number.isFinite(Number(text)) ? Number(text) : fallback;
}

/** Returns a scale denominator, or null where QGIS writes 0 for no limit. */
export function readScale(text) {
  return readNumber(text) > 0 ? Number(text) : null;
}
