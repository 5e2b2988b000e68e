const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
// A word is a run of digits or a run of letters, so "MH4711" and "MH-4711" have the same words.
// The ranges leave out Latin-1 signs, general and CJK punctuation, and symbols.
const WORD_PATTERN =
  /[0-9]+|[a-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/g;
// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  ł: "l",
  ı: "i",
  þ: "th",
  ς: "σ",
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join("")}]`,
  "g",
);

/**
 * Splits text into lower-case words without accents.
 *
 * @param {string} text
 * @returns {string[]}
 */
export function getSearchWords(text) {
  const foldedText = NON_ASCII_PATTERN.test(text)
    ? text
        .normalize("NFKD")
        .toLowerCase()
        .replace(COMBINING_MARK_PATTERN, "")
        .replace(
          REPLACED_LETTER_PATTERN,
          (letter) => LETTER_REPLACEMENTS[letter],
        )
    : text.toLowerCase();
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Tells whether each of `queryWords` is a prefix of one of `words`. */
export function matchesSearchWords(words, queryWords) {
  return queryWords.every((queryWord) =>
    words.some((word) => word.startsWith(queryWord)),
  );
}

/**
 * Tells whether every word of `query` is a prefix of a word of `text`, ignoring case and
 * accents. A query without words matches any text.
 *
 * @param {string} text
 * @param {string} query
 */
export function matchesSearchText(text, query) {
  return matchesSearchWords(getSearchWords(text), getSearchWords(query));
}
