import { openPackage } from "@fieldpeg/common/package/open-package.js";

import { AppError } from "../app-error.js";

/** Returns whether a local project's package file is present at its published size. */
export function isPackageIntact({ files, project }) {
  return (
    !project.isDamaged && files.getSize(project.localPath) === project.bytes
  );
}

/**
 * Opens a local project's package. Throws an error with the code "damaged" or
 * "newerVersion" if it cannot be read.
 *
 * @returns {{ reader: object, closeFile: () => void }}
 */
export function openInstalledPackage({ files, project }) {
  if (!isPackageIntact({ files, project })) {
    throw new AppError(
      "damaged",
      `openInstalledPackage: ${project.localPath} must be an intact file of ${project.bytes} bytes`,
    );
  }
  const file = files.openReader(project.localPath);
  try {
    return { reader: openPackage(file), closeFile: file.close };
  } catch (error) {
    file.close();
    throw error;
  }
}
