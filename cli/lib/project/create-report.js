const MAX_LISTED_SUBJECT_COUNT = 12;

/** Returns the collector of everything that a build approximates or leaves out. */
export function createReport() {
  const subjectsByMessage = new Map();

  function formatLine([message, subjectSet]) {
    const subjects = [...subjectSet];
    const omittedCount = subjects.length - MAX_LISTED_SUBJECT_COUNT;
    const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : "";
    return `${subjects.slice(0, MAX_LISTED_SUBJECT_COUNT).join(", ")}${suffix}: ${message}`;
  }

  return {
    /**
     * @param {string} subject A layer, field or file name.
     * @param {string} message
     */
    add(subject, message) {
      if (!subjectsByMessage.has(message))
        subjectsByMessage.set(message, new Set());
      subjectsByMessage.get(message).add(subject);
    },

    /** Returns one line for each message, with the subjects that share it. */
    listLines: () => [...subjectsByMessage].map(formatLine),
  };
}
