import {
  evaluateExpression,
  isOperatorSupported,
} from "@fieldpeg/common/expressions/evaluate-expression.js";

import { MAX_NESTING_DEPTH, parseExpression } from "./parse-expression.js";
import { ExpressionError } from "./tokenize-expression.js";

/**
 * @typedef {object} ExpressionScope
 * @property {string[]} fieldNames
 * @property {string | null} [primaryKey] The field that `$id` reads.
 * @property {Map<string, unknown>} [variables] Constants, by name without the `@`.
 * @property {Map<string, string>} [virtualFields] Expression texts by field name.
 * @property {(fieldName: string) => object[] | undefined} [getKeyListEntries]
 * @property {boolean} [isLookup] The fields are those of a key list entry, and not of the form.
 * @property {boolean} [isSqlite] An SQLite filter, in which LIKE ignores case.
 */

const MAX_NODE_COUNT = 50_000;
const USER_VARIABLE_PATTERN =
  /^(user_(full|account)_name|(cloud|mergin|mm)_(username|name|full_name))$/;
const OWN_FEATURE_NAMES = ["feature", "current_feature", "$currentfeature"];
const GEOMETRY_VARIABLES = ["geometry", "current_geometry"];
const FUNCTION_ALIASES = new Map(
  Object.entries({
    $geometry: "geometry",
    $now: "now",
    $uuid: "uuid",
    if: "case",
    ifnull: "coalesce",
    todate: "to_date",
    todatetime: "to_datetime",
    toint: "to_int",
    toreal: "to_real",
    tostring: "to_string",
  }),
);

function isLiteral([operator]) {
  return operator === "literal";
}

function createNode(operator, operands) {
  // QGIS's length() of a geometry is in the units of the layer's CRS.
  const isGeometryLength =
    operator === "length" && operands[0]?.[0] === "geometry";
  if (isGeometryLength || !isOperatorSupported(operator, operands.length)) {
    throw new ExpressionError(
      `${operator}${operator.startsWith("$") ? "" : "()"} is not supported`,
    );
  }
  if (operator === "case" && isLiteral(operands[0])) {
    const [condition, result, ...rest] = operands;
    if (evaluateExpression(["and", condition], {})) return result;
    return rest.length > 1
      ? createNode("case", rest)
      : (rest[0] ?? ["literal", null]);
  }
  const hasNullOperand = operands.some(
    (operand) => isLiteral(operand) && operand[1] === null,
  );
  if (operator === "=" && hasNullOperand) return ["literal", null];
  const node = [operator, ...operands];
  const isConstant =
    operands.length > 0 &&
    operator !== "current_value" &&
    operands.every(isLiteral);
  return isConstant ? ["literal", evaluateExpression(node, {})] : node;
}

function createUuidNode(format) {
  const formatName = String(format?.[1]).toLowerCase();
  if (formatName === "withoutbraces") return ["uuid"];
  if (formatName === "id128")
    return ["replace", ["uuid"], ["literal", "-"], ["literal", ""]];
  return ["concat", ["literal", "{"], ["uuid"], ["literal", "}"]];
}

function createKeyLabelNode(field, scope) {
  if (field?.[0] !== "field")
    throw new ExpressionError("represent_value() needs a field");
  const entries = scope.getKeyListEntries?.(field[1]) ?? [];
  const branches = entries.flatMap(({ code, label }) => [
    ["=", field, ["literal", code]],
    ["literal", label],
  ]);
  return branches.length > 0 ? ["case", ...branches, field] : field;
}

function resolveCall(name, operands, scope) {
  switch (name) {
    case "$area":
    case "$length":
    case "$perimeter":
      return [`geodesic_${name.slice(1)}`, ["geometry"]];
    case "$id":
      return scope.primaryKey
        ? ["field", scope.primaryKey]
        : createNode(name, []);
    case "current_value":
      return scope.isLookup || operands[0]?.[0] !== "literal"
        ? createNode(name, operands)
        : ["field", String(operands[0][1])];
    case "$z":
      return ["z", ["geometry"]];
    case "uuid":
      return createUuidNode(operands[0]);
    case "represent_value":
      return createKeyLabelNode(operands[0], scope);
    default:
      return createNode(name, operands);
  }
}

function resolveVariable(name, { variables }) {
  if (USER_VARIABLE_PATTERN.test(name)) return ["variable", "user_name"];
  if (GEOMETRY_VARIABLES.includes(name)) return ["geometry"];
  if (variables?.has(name)) return ["literal", variables.get(name)];
  // Outside a print layout these are null in QGIS too.
  if (/^(atlas|layout)_/.test(name)) return ["literal", null];
  if (/^(position|gnss)_/.test(name))
    throw new ExpressionError("GNSS variables are not supported");
  throw new ExpressionError(`@${name} is not supported`);
}

function resolveField(name, state, depth) {
  const { fieldNames, virtualFields } = state.scope;
  const fieldName = fieldNames.find(
    (candidate) => candidate.toLowerCase() === name.toLowerCase(),
  );
  if (fieldName) return ["field", fieldName];
  if (!virtualFields?.has(name))
    throw new ExpressionError(`there is no field "${name}"`);
  return resolveNode(
    parseExpression(virtualFields.get(name)),
    state,
    depth + 1,
  );
}

/** Resolves `attribute([feature,] 'name')` for the evaluated feature or the one in the form. */
function resolveAttribute(operands, state, depth) {
  const [[nameOperator, name] = [], [, featureName] = ["variable", "feature"]] =
    operands.toReversed();
  if (
    nameOperator === "literal" &&
    featureName === "current_feature" &&
    state.scope.isLookup
  ) {
    return ["current_value", ["literal", name]];
  }
  if (nameOperator !== "literal" || !OWN_FEATURE_NAMES.includes(featureName)) {
    throw new ExpressionError("reading other features is not supported");
  }
  return resolveField(String(name), state, depth);
}

function resolveNode(node, state, depth) {
  state.nodeCount += 1;
  if (depth > MAX_NESTING_DEPTH || state.nodeCount > MAX_NODE_COUNT)
    throw new ExpressionError("it is too complex");
  const [operator, ...operands] = node;
  const [name] = operands;
  const resolveOperand = (operand) => resolveNode(operand, state, depth + 1);
  switch (operator) {
    case "literal":
      return node;
    case "field":
      return resolveField(name, state, depth);
    case "variable":
      return resolveVariable(name, state.scope);
    case "call":
      if (name === "attribute")
        return resolveAttribute(operands.slice(1), state, depth);
      return resolveCall(
        FUNCTION_ALIASES.get(name) ?? name,
        operands.slice(1).map(resolveOperand),
        state.scope,
      );
    case "like":
      return createNode(
        state.scope.isSqlite ? "ilike" : "like",
        operands.map(resolveOperand),
      );
    default:
      return createNode(operator, operands.map(resolveOperand));
  }
}

/**
 * Translates a QGIS expression into the tree that the evaluator runs, with
 * variables and constant operations folded into literals.
 *
 * @param {string} text
 * @param {ExpressionScope} scope
 * @returns {{ ok: true, expression: Array } | { ok: false, message: string }}
 */
export function translateExpression(text, scope) {
  try {
    return {
      ok: true,
      expression: resolveNode(
        parseExpression(text),
        { scope, nodeCount: 0 },
        0,
      ),
    };
  } catch (error) {
    if (!(error instanceof ExpressionError)) throw error;
    return { ok: false, message: error.message };
  }
}

/**
 * As `translateExpression`, for a setting that may also be an unquoted field
 * name with spaces or hyphens.
 *
 * @param {string} text
 * @param {ExpressionScope} scope
 */
export function translateFieldOrExpression(text, scope) {
  const isFieldName =
    scope.fieldNames.includes(text) || scope.virtualFields?.has(text);
  return translateExpression(
    isFieldName ? `"${text.replaceAll('"', '""')}"` : text,
    scope,
  );
}
