import {
  CameraIcon,
  ClipboardPenIcon,
  NavigationIcon,
  SplineIcon,
  TrashIcon,
} from "../../components/icons.js";
import { colors } from "../../components/theme.js";
import { Toolbar } from "../../components/Toolbar.js";
import { ToolButton } from "../../components/ToolButton.js";
import { useApp } from "../../contexts/AppContext.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { getEditPermissions } from "../../lib/editing/edit-permissions.js";
import { createFeatureItem } from "../../lib/identify-items.js";
import { useTakePhoto } from "../form/use-take-photo.js";
import { useMapNavigation } from "../hooks/use-map-navigation.js";

/** The toolbar under a feature's detail. It shows only what the user may do. */
export function FeatureActions({ layer, feature, title, onDeleted }) {
  const { confirmAction, runAction, showToast } = useApp().feedbackStore;
  const { project, replica, draftStore } = useWorkspace();
  const { startNavigation } = useMapNavigation();
  const takePhoto = useTakePhoto();
  const { canEditAttributes, canEditGeometry, canDelete } = getEditPermissions({
    layer,
    feature,
  });

  const startEditing = (step) =>
    draftStore.startDraft({
      type: "feature",
      layerId: layer.id,
      base: feature,
      step,
    });

  function addPhoto() {
    startEditing("form");
    takePhoto();
  }

  async function confirmDeletion() {
    const message =
      "After your next sync, it is deleted for the whole crew and the office.";
    if (
      !(await confirmAction({
        title: `Delete ${title}?`,
        message,
        confirmLabel: "Delete",
      }))
    )
      return;
    await replica.deleteFeature({
      base: feature,
      packageVersion: project.version,
    });
    showToast("Deleted");
    onDeleted?.();
  }

  return (
    <Toolbar>
      {canEditAttributes && (
        <ToolButton
          icon={ClipboardPenIcon}
          label="Edit"
          accessibilityLabel="Edit information"
          onPress={() => startEditing("form")}
        />
      )}
      {canEditGeometry && (
        <ToolButton
          icon={SplineIcon}
          label="Geometry"
          accessibilityLabel="Edit geometry"
          onPress={() => startEditing("geometry")}
        />
      )}
      {canEditAttributes && (
        <ToolButton
          icon={CameraIcon}
          label="Photo"
          accessibilityLabel="Add photo"
          onPress={addPhoto}
        />
      )}
      {feature.geometry && (
        <ToolButton
          icon={NavigationIcon}
          label="Navigate"
          onPress={() =>
            startNavigation({
              geometry: feature.geometry,
              label: title,
              item: createFeatureItem({ layer, feature }),
            })
          }
        />
      )}
      {canDelete && (
        <ToolButton
          icon={TrashIcon}
          label="Delete"
          color={colors.danger}
          onPress={() => runAction("Could not delete", confirmDeletion)}
        />
      )}
    </Toolbar>
  );
}
