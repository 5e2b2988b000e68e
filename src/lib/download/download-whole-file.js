import { AppError } from "../app-error.js";

const STALL_TIMEOUT_MS = 20_000;

/**
 * Downloads a package in one native request, for a server that refuses
 * ranges: axios would hold the whole body in memory. Takes the options of
 * `downloadRanges`.
 */
export async function downloadWholeFile({
  apiClient,
  files,
  project,
  partPath,
  onProgress,
  signal,
}) {
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
  signal.addEventListener("abort", abortDownload);

  try {
    await files.downloadFile({
      ...(await apiClient.getPackageRequest(project.id)),
      path: partPath,
      signal: controller.signal,
      onProgress(completedBytes) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
        onProgress(completedBytes);
      },
    });
  } catch (cause) {
    // These bytes came without If-Match, so a later attempt must not resume from them.
    files.removeFile(partPath);
    throw new AppError("unreachable", `downloadWholeFile: ${cause.message}`, {
      cause,
    });
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener("abort", abortDownload);
  }
}
