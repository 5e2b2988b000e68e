import { Directory, File, FileMode, Paths } from "expo-file-system";

/**
 * Creates the file service. Every `path` is relative to the document
 * directory, because the absolute path of an iOS container changes.
 */
export function createFilesAdapter() {
  return {
    getUri: (path) => getFile(path).uri,
    getMd5: (path) => getFile(path).md5,
    getFreeBytes: () => Paths.availableDiskSpace,
    readText: (path) => getFile(path).textSync(),
    readBytes: (path) => getFile(path).bytesSync(),

    /** Returns null if the file does not exist. */
    getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },

    listNames(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      return directory.exists
        ? directory.list().map((entry) => entry.name)
        : [];
    },

    openReader(path) {
      const handle = getFile(path).open(FileMode.ReadOnly);
      return {
        byteLength: handle.size,
        readBytes(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: () => handle.close(),
      };
    },

    /** Not atomic: a kill can leave part of `content`. */
    writeFile: (path, content) => prepareFile(path).write(content),
    appendBytes: (path, bytes) =>
      prepareFile(path).write(bytes, { append: true }),
    moveFile: (sourcePath, path) =>
      getFile(sourcePath).move(prepareFile(path), { overwrite: true }),
    importFile: (sourceUri, path) =>
      new File(sourceUri).move(prepareFile(path)),

    removeFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },

    removeDirectory(path) {
      const directory = new Directory(Paths.document, path);
      if (directory.exists) directory.delete();
    },

    /** Streams a whole response to disk natively. Rejects on a status outside 2xx. */
    async downloadFile({ url, headers, path, signal, onProgress }) {
      await File.downloadFileAsync(url, prepareFile(path), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },

    /** Returns null for a missing file, whose upload would hang on iOS. */
    getUploadPart({ path, mime }) {
      const file = getFile(path);
      return file.exists
        ? { uri: file.uri, name: file.name, type: mime }
        : null;
    },
  };
}

function getFile(path) {
  return new File(Paths.document, path);
}

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
