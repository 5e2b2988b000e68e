import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "postgresql",
  schema: "./lib/database/schema.js",
  out: "./drizzle",
  casing: "snake_case",
});
