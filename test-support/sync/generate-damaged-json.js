import fc from "fast-check";

const REPLACEMENTS = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    "",
    "\0",
    "\ud800",
    "__proto__",
    "x".repeat(5_000),
    -1,
    2 ** 31,
    2 ** 53,
    1e300,
    [[]],
    [null],
    {},
  ),
);

/** Returns a fast-check arbitrary of copies of `value` with up to three members replaced or removed. */
export function generateDamagedJson(value) {
  const changes = fc.array(
    fc.tuple(fc.constantFrom(...listPaths(value)), REPLACEMENTS),
    { minLength: 1, maxLength: 3 },
  );
  return changes.map(
    (list) =>
      list.reduce(
        (damaged, [path, replacement]) =>
          replaceMember(damaged, path, replacement),
        value,
      ) ?? null,
  );
}

function isContainer(value) {
  return typeof value === "object" && value !== null;
}

function listPaths(value) {
  const members = isContainer(value) ? Object.entries(value) : [];
  return [
    ...members.flatMap(([key, member]) =>
      listPaths(member).map((path) => [key, ...path]),
    ),
    [],
  ];
}

function replaceMember(value, [key, ...remainingKeys], replacement) {
  if (key === undefined) return replacement;
  // An earlier replacement may have removed this member.
  if (!isContainer(value) || !Object.keys(value).includes(key)) return value;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaceMember(value[key], remainingKeys, replacement),
  });
}
