/** A failure that the user can mend. It prints as one line, with exit status 1. */
export class CommandError extends Error {
  name = "CommandError";
}
