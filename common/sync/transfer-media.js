import { ApiError } from "../api/api-error.js";
import { ERROR_CODES } from "../api/error-codes.js";

const RUN_ENDING_CODES = [
  ERROR_CODES.cancelled,
  ERROR_CODES.unauthorized,
  ERROR_CODES.forbidden,
];

/**
 * Uploads the photos of pending edits. A failed photo marks its owner and
 * holds back no other record.
 *
 * @returns {Promise<{ uploadedCount: number, linkFailure: object | null }>} `linkFailure` holds
 *   the `mediaItem` and `error` of an upload that got no response; no later photo was tried.
 */
export async function uploadMedia({
  replica,
  apiClient,
  projectId,
  mediaFiles,
  onProgress,
  signal,
}) {
  const mediaItems = replica.mediaStore.listUploads();
  let uploadedCount = 0;
  for (const [index, mediaItem] of mediaItems.entries()) {
    onProgress({
      phase: "media",
      completedCount: index,
      totalCount: mediaItems.length,
    });
    try {
      const filePart =
        mediaItem.localUri && (await mediaFiles.getUploadPart(mediaItem));
      if (!filePart) {
        throw new ApiError({
          code: ERROR_CODES.mediaFileMissing,
          message:
            "A photo is no longer on this device. Remove it and sync again.",
        });
      }
      const { remoteKey } = await apiClient.uploadMedia({
        projectId,
        filePart,
        signal,
      });
      await replica.mediaStore.saveUpload({ mediaItem, remoteKey });
      uploadedCount += 1;
    } catch (error) {
      if (!isItemError(error)) throw error;
      // A link too weak for photos may still carry the records that have none.
      if (error.code === ERROR_CODES.unreachable) {
        return { uploadedCount, linkFailure: { mediaItem, error } };
      }
      await replica.mediaStore.saveUploadError({ mediaItem, error });
    }
  }
  return { uploadedCount, linkFailure: null };
}

/**
 * Downloads the photos of pulled records.
 *
 * @throws {ApiError} The last failure, after the other photos have been tried.
 */
export async function downloadMedia({
  replica,
  apiClient,
  projectId,
  mediaFiles,
  onProgress,
  signal,
}) {
  const mediaItems = replica.mediaStore.listDownloads();
  let lastError = null;
  for (const [index, mediaItem] of mediaItems.entries()) {
    onProgress({
      phase: "download",
      completedCount: index,
      totalCount: mediaItems.length,
    });
    try {
      const bytes = await apiClient.downloadMedia({
        projectId,
        remoteKey: mediaItem.remoteKey,
        signal,
      });
      const localUri = await mediaFiles.save({ mediaItem, bytes });
      await replica.mediaStore.saveDownload({ mediaItem, localUri });
    } catch (error) {
      if (!isItemError(error) || error.code === ERROR_CODES.unreachable)
        throw error;
      lastError = error;
    }
  }
  if (lastError) throw lastError;
}

function isItemError(error) {
  return error instanceof ApiError && !RUN_ENDING_CODES.includes(error.code);
}
