import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { createPhotosAdapter } from "../../adapters/create-photos-adapter.js";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

/** Stores a photo that the native decoder reports at this size, after applying its EXIF orientation. */
async function storeDecodedPhoto(size) {
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: "cache:photo" })),
    release: jest.fn(),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  const files = { importFile: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  await createPhotosAdapter({ files }).storePhoto({
    sourceUri: "camera:photo",
    path: "media/a.jpg",
    compression: 0.7,
  });
  return { image, context, files };
}

test("case F9: a 4000 × 3000 photo with EXIF orientation 6 is resized by its upright height alone", async () => {
  const { context } = await storeDecodedPhoto({ width: 3000, height: 4000 });
  expect(context.resize.mock.calls).toEqual([[{ height: 2048 }]]);
});

test("case F9: an 800 × 600 photo is not enlarged", async () => {
  const { context } = await storeDecodedPhoto({ width: 800, height: 600 });
  expect(context.resize).not.toHaveBeenCalled();
});

test("saves a JPEG with an explicit compression", async () => {
  const { image } = await storeDecodedPhoto({ width: 800, height: 600 });
  expect(image.saveAsync).toHaveBeenCalledWith({
    format: "jpeg",
    compress: 0.7,
  });
});

test("moves the result out of the cache", async () => {
  const { files } = await storeDecodedPhoto({ width: 800, height: 600 });
  expect(files.importFile).toHaveBeenCalledWith("cache:photo", "media/a.jpg");
});

test("releases the decoded and the resized image", async () => {
  const { image } = await storeDecodedPhoto({ width: 8000, height: 6000 });
  expect(image.release).toHaveBeenCalledTimes(2);
});

test("limits the gallery selection to the remaining count", async () => {
  await createPhotosAdapter({}).pickPhotos({ maxCount: 3 });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 3 }),
  );
});

test("a cancelled camera gives no photo", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({
    canceled: true,
    assets: null,
  });
  expect(await createPhotosAdapter({}).takePhoto()).toEqual([]);
});

test("recovers the photo of a destroyed activity", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "camera:photo" }],
  });
  expect(await createPhotosAdapter({}).recoverPhotos()).toEqual([
    "camera:photo",
  ]);
});
