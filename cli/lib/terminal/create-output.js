import { once } from "node:events";

import cliProgress from "cli-progress";

import { stripControlCodes } from "./strip-control-codes.js";

/**
 * Returns the terminal writer of a command: results go to `stdout`, messages and
 * progress to `stderr`. Every text is stripped of control codes.
 *
 * @param {object} streams
 * @param {NodeJS.WritableStream} streams.stdout
 * @param {NodeJS.WritableStream} streams.stderr Progress is drawn only if it is a TTY.
 */
export function createOutput({ stdout, stderr }) {
  const bar = new cliProgress.SingleBar(
    {
      stream: stderr,
      format: "{bar} {percentage}% {label}",
      barsize: 30,
      clearOnComplete: true,
      linewrap: true,
    },
    cliProgress.Presets.shades_classic,
  );

  function printLine(stream, text) {
    bar.stop();
    return stream.write(`${stripControlCodes(text)}\n`);
  }

  return {
    printResult(text) {
      printLine(stdout, text);
    },

    /** Prints any number of lines in constant memory. */
    async printResultLines(lines) {
      for (const line of lines) {
        if (printLine(stdout, line) === false) await once(stdout, "drain");
      }
    },

    printMessage(text) {
      printLine(stderr, text);
    },

    /** Shows a progress bar until `stop()` or the next printed line. */
    startProgress({ label, total }) {
      bar.stop();
      bar.start(total, 0, { label: stripControlCodes(label) });
      return {
        update: (completedCount) => bar.update(completedCount),
        increment: (count = 1) => bar.increment(count),
        stop: () => bar.stop(),
      };
    },
  };
}
