const MIN_RANGE_BYTES = 64 * 1024;
const MAX_RANGE_BYTES = 2 * 1024 * 1024;

/** A range sized to this duration survives a fivefold slowdown within the 20 s timeout. */
const TARGET_RANGE_DURATION_MS = 4000;

/**
 * Appends the missing bytes of a package to `partPath`. Takes the options of
 * `downloadPackage`, and the new package's `segments`.
 */
export async function downloadRanges({
  apiClient,
  files,
  project,
  partPath,
  segments,
  installedPackage,
  onProgress,
  signal,
}) {
  let offset = files.getSize(partPath) ?? 0;
  let rangeBytes = MIN_RANGE_BYTES;

  function appendBytes(bytes) {
    files.appendBytes(partPath, bytes);
    offset += bytes.length;
    onProgress(offset);
  }

  async function downloadUntil(endOffset) {
    while (offset < endOffset) {
      const length = Math.min(rangeBytes, endOffset - offset);
      const startMs = Date.now();
      appendBytes(
        await apiClient.getPackageRange({
          projectId: project.id,
          sha256: project.sha256,
          offset,
          length,
          signal,
        }),
      );
      rangeBytes = getNextRangeBytes({
        length,
        durationMs: Date.now() - startMs,
      });
    }
  }

  async function copySegment(segment, sourceOffset) {
    const endOffset = segment.offset + segment.length;
    const reader = files.openReader(installedPackage.localPath);
    try {
      while (offset < endOffset) {
        const length = Math.min(MAX_RANGE_BYTES, endOffset - offset);
        appendBytes(
          reader.readBytes(sourceOffset + offset - segment.offset, length),
        );
        // File calls are synchronous; yielding lets the progress bar and Cancel work.
        await new Promise((resolve) => setTimeout(resolve));
        if (signal.aborted)
          throw new Error("downloadRanges: signal was aborted");
      }
    } finally {
      reader.close();
    }
  }

  const installedSegments = new Map(
    installedPackage?.segments.map((segment) => [segment.sha256, segment]),
  );
  onProgress(offset);
  for (const segment of segments) {
    const installedSegment = installedSegments.get(segment.sha256);
    if (installedSegment?.length !== segment.length) continue;
    await downloadUntil(segment.offset);
    await copySegment(segment, installedSegment.offset);
  }
  await downloadUntil(project.bytes);
}

function getNextRangeBytes({ length, durationMs }) {
  const fittingBytes = Math.floor(
    (length * TARGET_RANGE_DURATION_MS) / Math.max(durationMs, 1),
  );
  return Math.min(Math.max(fittingBytes, MIN_RANGE_BYTES), MAX_RANGE_BYTES);
}
