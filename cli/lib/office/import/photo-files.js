import { hash } from "node:crypto";
import { existsSync, openAsBlob } from "node:fs";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import writeFileAtomic from "write-file-atomic";
import { CommandError } from "../../command-error.js";

const PHOTO_DIRECTORY_NAME = "field-photos";
const EXTENSIONS = new Map([
  ["image/png", "png"],
  ["image/webp", "webp"],
]);

/**
 * Returns a photo's path, relative to the project directory.
 *
 * @throws {CommandError} If the server's key is not a hash, and so could name another path.
 */
export function getPhotoPath({ remoteKey, mime }) {
  if (!/^[0-9a-f]{64}$/.test(remoteKey)) {
    throw new CommandError(
      `The server named a photo ${JSON.stringify(remoteKey)}, which is not a SHA-256 hash.`,
    );
  }
  return `${PHOTO_DIRECTORY_NAME}/${remoteKey}.${EXTENSIONS.get(mime) ?? "jpg"}`;
}

/** Downloads the photos that the project directory lacks, and reports those that the server has lost. */
export async function downloadPhotos({
  server,
  projectId,
  projectDirectory,
  mediaItems,
  output,
}) {
  const progress = output.startProgress({
    label: "Downloading photos",
    total: mediaItems.length,
  });
  for (const mediaItem of mediaItems) {
    progress.increment();
    const { remoteKey } = mediaItem;
    const filePath = path.join(projectDirectory, getPhotoPath(mediaItem));
    if (existsSync(filePath)) continue;
    try {
      const bytes = await server.downloadMedia({ projectId, remoteKey });
      if (hash("sha256", bytes) !== remoteKey)
        throw new CommandError(
          `Photo ${remoteKey} arrived damaged. Import again.`,
        );
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFileAtomic(filePath, bytes);
    } catch (error) {
      if (error.code !== ERROR_CODES.notFound) throw error;
      output.printMessage(
        `${getPhotoPath(mediaItem)} is missing from the server. The next import tries again.`,
      );
    }
  }
  progress.stop();
}

/** Uploads the office's copies of photos that a restore may have removed from the server. */
export async function uploadPhotos({
  server,
  projectId,
  projectDirectory,
  mediaItems,
}) {
  for (const mediaItem of mediaItems) {
    const filePath = path.join(projectDirectory, getPhotoPath(mediaItem));
    if (!existsSync(filePath)) continue;
    await server.uploadMedia({
      projectId,
      filePart: await openAsBlob(filePath, { type: mediaItem.mime }),
    });
  }
}
