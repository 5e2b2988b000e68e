import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import process from "node:process";

const require = createRequire(import.meta.url);

/** GDAL failed; the message is GDAL's own, with host paths. */
export class GdalError extends Error {
  name = "GdalError";
}

let gdalPromise;

/**
 * Loads GDAL and PROJ, which takes about a second. gdal3.js allows one instance
 * per process, so later calls return the same one.
 */
export function loadGdal() {
  gdalPromise ??= initializeGdal();
  return gdalPromise;
}

async function initializeModule(onLogLine) {
  const initializeGdalJs = require("gdal3.js/node.js");
  const packageDirectory = path.dirname(require.resolve("gdal3.js"));
  const options = {
    logHandler: onLogLine,
    errorHandler: onLogLine,
    env: {
      // PROJ names its coordinate operation and its missing grids only in its debug log.
      PROJ_DEBUG: "2",
      CPL_DEBUG: "PROJ",

      // The Arrow reader starts threads, which this WebAssembly build lacks.
      OGR2OGR_USE_ARROW_API: "NO",
      GDAL_CACHEMAX: "128",
      DXF_FEATURE_LIMIT_PER_BLOCK: "100000",
    },
  };
  const relativePath = path.relative(process.cwd(), packageDirectory);
  if (!path.isAbsolute(relativePath))
    return initializeGdalJs({ ...options, path: relativePath });

  // gdal3.js accepts only a relative path, and none leads to another Windows drive.
  const copyDirectory = mkdtempSync(".fieldpeg-gdal-");
  try {
    cpSync(packageDirectory, copyDirectory, { recursive: true });
    return await initializeGdalJs({ ...options, path: copyDirectory });
  } finally {
    rmSync(copyDirectory, { recursive: true });
  }
}

async function initializeGdal() {
  let logLines = null;
  const { Module: module } = await initializeModule((line) =>
    logLines?.push(line),
  );
  const mountPoints = new Map();

  /** Calls a C function. Strings are copied to the heap; numbers are pointers or integers. */
  function callFunction(name, ...args) {
    return module.ccall(
      name,
      "number",
      args.map((value) => typeof value),
      args,
    );
  }

  /** Replaces the mount points in one of GDAL's messages with host directories. */
  function restoreHostPaths(message) {
    const directories = [...mountPoints.keys()];
    return message.replace(/\/host-(\d+)/g, (_, index) => directories[index]);
  }

  return {
    module,
    callFunction,
    restoreHostPaths,

    /** Calls a C function that returns a handle, and throws GdalError for NULL. */
    createHandle(name, ...args) {
      callFunction("CPLErrorReset");
      const handle = callFunction(name, ...args);
      if (handle) return handle;
      const message = module.UTF8ToString(callFunction("CPLGetLastErrorMsg"));
      throw new GdalError(restoreHostPaths(message) || `${name} failed`);
    },

    /** Returns the path under which GDAL sees a host file and its siblings. */
    mountFile(filePath) {
      const directory = path.dirname(path.resolve(filePath));
      if (!mountPoints.has(directory)) {
        const mountPoint = `/host-${mountPoints.size}`;
        module.FS.mkdir(mountPoint);
        module.FS.mount(module.NODEFS, { root: directory }, mountPoint);
        mountPoints.set(directory, mountPoint);
      }
      return `${mountPoints.get(directory)}/${path.basename(filePath)}`;
    },

    /** Runs `operation` with `values` as a NULL-terminated array of C strings or handles. */
    withPointerList(values, operation) {
      const allocations = [];
      function allocateBytes(bytes) {
        const pointer = module._malloc(bytes.length);
        module.HEAPU8.set(bytes, pointer);
        allocations.push(pointer);
        return pointer;
      }
      const pointers = values.map((value) =>
        typeof value === "string"
          ? allocateBytes(Buffer.from(`${value}\0`))
          : value,
      );
      try {
        return operation(
          allocateBytes(new Uint8Array(Uint32Array.of(...pointers, 0).buffer)),
        );
      } finally {
        allocations.forEach((pointer) => module._free(pointer));
      }
    },

    /** Runs the synchronous `operation`, appending GDAL's log to `lines`. */
    captureLog(lines, operation) {
      const outerLines = logLines;
      logLines = lines;
      try {
        return operation();
      } finally {
        logLines = outerLines;
      }
    },
  };
}
