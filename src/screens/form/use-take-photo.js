import { useApp } from "../../contexts/AppContext.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";

/** Returns a function that adds a camera photo to the draft, or offers the gallery if the camera is denied. */
export function useTakePhoto() {
  const { services, feedbackStore } = useApp();
  const { draftStore } = useWorkspace();

  return () =>
    feedbackStore.runAction("Could not open the camera", async () => {
      if (await services.photos.requestCameraAccess()) {
        await draftStore.takePhoto();
        return;
      }
      const action = await feedbackStore.askUser({
        title: "The camera is not allowed",
        message:
          "Allow it in the system settings, or choose a photo from the gallery.",
        choices: [
          {
            value: draftStore.pickPhotos,
            label: "Choose from gallery",
            variant: "primary",
          },
          { value: services.system.openSettings, label: "Open settings" },
        ],
      });
      await action?.();
    });
}
