/** Accounts of the development servers. `unassigned` has no maps. */
export const TEST_LOGINS = {
  worker: { username: "worker", password: "fieldpeg" },
  colleague: { username: "colleague", password: "fieldpeg" },
  editor: { username: "editor", password: "fieldpeg" },
  unassigned: { username: "unassigned", password: "fieldpeg" },
};
