const SERVER_URL_PATTERN =
  /^https:\/\/([^\s/\\?#@:]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

/**
 * Validates a typed server address. One without a scheme is taken as https.
 *
 * @param {string} text
 * @returns {{ ok: true, baseUrl: string } | { ok: false, message: string }}
 */
export function parseServerUrl(text) {
  const trimmedText = text.trim();
  const url = /^[a-z]+:\//i.test(trimmedText)
    ? trimmedText
    : `https://${trimmedText}`;
  if (!/^https:\/\//i.test(url)) {
    return { ok: false, message: "The address must start with https://" };
  }
  const match = SERVER_URL_PATTERN.exec(url);
  if (!match) {
    return {
      ok: false,
      message: "Enter an address such as https://maps.example.org",
    };
  }
  const [, host, port = "", path = ""] = match;
  return {
    ok: true,
    baseUrl: `https://${host.toLowerCase()}${port}${path.replace(/\/+$/, "")}`,
  };
}
