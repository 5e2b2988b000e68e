import { hash } from "node:crypto";

/** Returns the same UUID for `name` in every run, so that a device's data survives a server restart. */
export function deriveStableId(name) {
  return hash("sha256", name).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/,
    "$1-$2-8$3-8$4-$5",
  );
}
