import { MAX_PHOTOS_PER_OWNER } from "@fieldpeg/common/validation/limits.js";

import { importPhoto } from "../../lib/editing/import-photo.js";

/** Creates the draft store's photo actions. A failure is kept in the store's `failure`. */
export function createPhotoActions({
  device,
  workspace: { mediaFiles },
  store,
  updateDraft,
  writeDraft,
}) {
  const { services, settingsStore, locationStore } = device;
  const getMedia = () => store.getState().draft.media;

  async function addPhotos({ getSourceUris, isTakenHere }) {
    const { draft, isBusy } = store.getState();
    const maxCount = MAX_PHOTOS_PER_OWNER - draft.media.length;
    if (isBusy || maxCount <= 0) return;

    store.setState({ isBusy: true, failure: null });
    try {
      // Read now: GPS stops while the camera is in front of the app.
      const position = isTakenHere
        ? (locationStore.getCurrentFix()?.position ?? null)
        : null;
      // Android may destroy the app behind the camera.
      await writeDraft();
      const sourceUris = await getSourceUris({ maxCount });
      const { photoQuality } = settingsStore.getState();
      // One at a time: a decoded photo can take 200 MB.
      for (const sourceUri of sourceUris.slice(0, maxCount)) {
        const mediaItem = await importPhoto({
          services,
          mediaFiles,
          sourceUri,
          owner: draft,
          photoQuality,
          position,
        });
        if (store.getState().draft?.editId !== draft.editId) return;
        updateDraft({ media: [...getMedia(), mediaItem] });
        await writeDraft();
      }
    } catch (failure) {
      store.setState({ failure });
    } finally {
      store.setState({ isBusy: false });
    }
  }

  return {
    takePhoto: () =>
      addPhotos({
        getSourceUris: services.photos.takePhoto,
        isTakenHere: true,
      }),
    pickPhotos: () => addPhotos({ getSourceUris: services.photos.pickPhotos }),
    removePhoto: (mediaId) =>
      updateDraft({
        media: getMedia().filter((mediaItem) => mediaItem.id !== mediaId),
      }),

    /** Attaches the photo that was being taken when the app was killed. */
    async recoverPhotos() {
      if (store.getState().draft)
        await addPhotos({ getSourceUris: services.photos.recoverPhotos });
    },
  };
}
