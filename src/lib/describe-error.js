import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";

// AsyncStorage and the file system report a full disk only in their message text.
const DISK_FULL_PATTERN =
  /ENOSPC|SQLITE_FULL|disk is full|no space|enough space|out of space/i;

const SERVER_PROBLEM_MESSAGE = "The server has a problem. Try again later.";

const MESSAGES = new Map([
  [
    ERROR_CODES.unreachable,
    "Server unreachable. Check your connection and try again.",
  ],
  [ERROR_CODES.cancelled, "Stopped before it finished."],
  [ERROR_CODES.unauthorized, "Your sign-in has expired. Sign in again."],
  [
    ERROR_CODES.forbidden,
    "You no longer have access to this. Ask your GIS office.",
  ],
  [
    ERROR_CODES.notFound,
    "This map is no longer assigned to you. Ask your GIS office.",
  ],
  [
    ERROR_CODES.rateLimited,
    "Too many attempts. Wait a few minutes and try again.",
  ],
  [
    ERROR_CODES.packageChanged,
    "The office has just published a newer version. Start the download again.",
  ],
  [ERROR_CODES.tooLarge, "This is too large for the server."],
  [ERROR_CODES.unavailable, SERVER_PROBLEM_MESSAGE],
  [ERROR_CODES.serverError, SERVER_PROBLEM_MESSAGE],
  [
    ERROR_CODES.invalidItem,
    "The server did not accept this. Open it, check its values and save it again.",
  ],
  [
    ERROR_CODES.mutationReused,
    "The server did not accept this. Open it and save it again.",
  ],
  [ERROR_CODES.mediaMissing, "A photo has not arrived yet. Sync again."],
  [
    ERROR_CODES.mediaFileMissing,
    "A photo is no longer on this device. Open the item and remove that photo.",
  ],
  [
    "accountReplaced",
    "The server was set up anew and cannot take your unsynced work. In Projects, export that work for your GIS office. Then sign out and sign in.",
  ],
  ["photoUnreadable", "This photo could not be read. Try another one."],
  [
    "storageFull",
    "This device's storage is full. Free some space and try again.",
  ],
  [
    "damaged",
    "The map file is damaged. Download it again; your own work is safe.",
  ],
  [
    "newerVersion",
    "This was made with a newer Fieldpeg. Upgrade the app to open it.",
  ],
]);

/** Returns what went wrong and what to do next, in the user's words. Takes any `{ code, message }`. */
export function describeError({ code, message }) {
  if (DISK_FULL_PATTERN.test(message)) return MESSAGES.get("storageFull");
  return (
    MESSAGES.get(code) ??
    "Something went wrong on this device. Try again, or restart the app."
  );
}
