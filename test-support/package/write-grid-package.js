// Usage: node write-grid-package.js OUTPUT_PATH SIZE
// Jest runs this in a child process, since the writer's native modules do not load in its sandbox.
import { writePackage } from "../../cli/lib/package/write-package.js";
import { createGridProject } from "./create-grid-project.js";

const [outputPath, size] = process.argv.slice(2);
await writePackage({ ...createGridProject(Number(size)), outputPath });
