import { translateFieldOrExpression } from "../expressions/translate-expression.js";
import { createSettingError } from "./settings-file.js";

/**
 * Translates an expression in fieldpeg.json.
 *
 * @param {string} text
 * @param {import("../expressions/translate-expression.js").ExpressionScope} scope
 * @param {string[]} settingPath
 * @throws {CommandError}
 */
export function readExpressionSetting(text, scope, settingPath) {
  const result = translateFieldOrExpression(text, scope);
  if (!result.ok) throw createSettingError(settingPath, `${result.message}.`);
  return result.expression;
}

/**
 * Checks that a setting names only existing fields.
 *
 * @param {string[]} names
 * @param {string[]} fieldNames
 * @param {string[]} settingPath
 * @throws {CommandError}
 */
export function checkFieldNames(names, fieldNames, settingPath) {
  const unknownName = names.find((name) => !fieldNames.includes(name));
  if (unknownName !== undefined) {
    throw createSettingError(
      settingPath,
      `there is no field "${unknownName}". Use one of: ${fieldNames.join(", ")}.`,
    );
  }
}
