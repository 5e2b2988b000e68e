import { MAX_PHOTOS_PER_OWNER } from "@fieldpeg/common/validation/limits.js";

import { Button } from "../../components/Button.js";
import { ButtonRow } from "../../components/ButtonRow.js";
import { FieldFrame } from "../../components/FieldFrame.js";
import { CameraIcon, ImageIcon } from "../../components/icons.js";
import { PhotoGrid } from "../../components/photos/PhotoGrid.js";
import { useApp } from "../../contexts/AppContext.js";
import {
  useDraftState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { useTakePhoto } from "./use-take-photo.js";

/** The draft's photos, and the buttons that add more. */
export function DraftPhotos() {
  const { confirmAction } = useApp().feedbackStore;
  const { draftStore, mediaFiles } = useWorkspace();
  const media = useDraftState((state) => state.draft?.media) ?? [];
  const isBusy = useDraftState((state) => state.isBusy);
  const takePhoto = useTakePhoto();
  const isFull = media.length >= MAX_PHOTOS_PER_OWNER;

  async function confirmRemoval(mediaId) {
    if (
      await confirmAction({
        title: "Remove this photo?",
        confirmLabel: "Remove",
      })
    )
      draftStore.removePhoto(mediaId);
  }

  return (
    <FieldFrame
      label="Photos"
      hint={`${media.length} of ${MAX_PHOTOS_PER_OWNER}${isFull ? ". Remove one to add another." : ""}`}
    >
      <PhotoGrid
        photos={mediaFiles.listPhotos(media)}
        onRemove={confirmRemoval}
      />
      <ButtonRow>
        <Button
          label="Camera"
          icon={CameraIcon}
          isDisabled={isFull || isBusy}
          onPress={takePhoto}
        />
        <Button
          label="Gallery"
          icon={ImageIcon}
          isDisabled={isFull || isBusy}
          onPress={draftStore.pickPhotos}
        />
      </ButtonRow>
    </FieldFrame>
  );
}
