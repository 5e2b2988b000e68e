/** Creates a camera and a gallery that return one photo at once. */
export function createFakePhotos({ conditions, files, createJpegBytes }) {
  return {
    requestCameraAccess: async () => conditions.getState().isCameraAllowed,
    takePhoto: async () => ["fake:camera"],
    pickPhotos: async () => ["fake:gallery"],
    recoverPhotos: async () =>
      conditions.getState().hasPendingPhoto ? ["fake:camera"] : [],
    storePhoto: async ({ path }) =>
      files.writeFile(path, await createJpegBytes()),
  };
}
