import { hash as computeHash, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

/** Returns the form in which usernames are compared: they are unique ignoring case. */
export function getUsernameKey(username) {
  return username.trim().normalize("NFC").toLowerCase();
}

/** Resolves with an Argon2id hash, which carries its own salt and parameters. */
export function hashPassword(password) {
  return hash(password.normalize("NFC"));
}

/** Without a `passwordHash` it does the same work, so that timing does not reveal usernames. */
export async function verifyPassword({ passwordHash, password }) {
  if (passwordHash) return verify(passwordHash, password.normalize("NFC"));
  await hashPassword(password);
  return false;
}

/** Returns a new session token. */
export function createToken() {
  return randomBytes(32).toString("base64url");
}

/** Returns the form in which a token is stored. */
export function hashToken(token) {
  return computeHash("sha256", token);
}
