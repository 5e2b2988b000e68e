import { File } from "expo-file-system";

import { createFilesAdapter } from "../../adapters/create-files-adapter.js";

jest.mock("expo-file-system", () => ({
  File: jest.fn(),
  FileMode: { ReadOnly: "r" },
  Paths: { document: "documents" },
}));

const files = createFilesAdapter();

function mockFile(members) {
  const file = {
    parentDirectory: { create: jest.fn() },
    write: jest.fn(),
    delete: jest.fn(),
    ...members,
  };
  File.mockImplementation(() => file);
  return file;
}

test("resolves a path against the document directory", () => {
  mockFile();
  files.getUri("media/a.jpg");
  expect(File).toHaveBeenLastCalledWith("documents", "media/a.jpg");
});

test("reads a range through a read-only handle", () => {
  const handle = {
    size: 5e9,
    readBytes: (length) => ({ offset: handle.offset, length }),
  };
  const file = mockFile({ open: jest.fn(() => handle) });
  expect(files.openReader("map.zip").readBytes(4e9, 16)).toEqual({
    offset: 4e9,
    length: 16,
  });
  expect(file.open).toHaveBeenCalledWith("r");
});

test("creates the directory before it appends", () => {
  const file = mockFile();
  const bytes = Uint8Array.of(1);
  files.appendBytes("packages/map.part", bytes);
  expect(file.parentDirectory.create).toHaveBeenCalledWith({
    intermediates: true,
    idempotent: true,
  });
  expect(file.write).toHaveBeenCalledWith(bytes, { append: true });
});

test("a missing file has no size", () => {
  mockFile({ exists: false, size: 0 });
  expect(files.getSize("map.zip")).toBeNull();
});

test("a missing file gives no upload part", () => {
  mockFile({ exists: false });
  expect(
    files.getUploadPart({ path: "media/a.jpg", mime: "image/jpeg" }),
  ).toBeNull();
});

test("removing a missing file does nothing", () => {
  const file = mockFile({ exists: false });
  files.removeFile("media/a.jpg");
  expect(file.delete).not.toHaveBeenCalled();
});
