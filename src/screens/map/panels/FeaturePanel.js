import { useRouter } from "expo-router";

import { IconButton } from "../../../components/IconButton.js";
import { ListIcon } from "../../../components/icons.js";
import { Sheet } from "../../../components/Sheet.js";
import {
  useRecords,
  useViewState,
  useWorkspace,
} from "../../../contexts/WorkspaceContext.js";
import { getFeatureTitle } from "../../../lib/feature-text.js";
import { joinCaption } from "../../../lib/formatting.js";
import { FeatureActions } from "../../records/FeatureActions.js";
import { FeatureDetail } from "../../records/FeatureDetail.js";
import { MissingRecord } from "../../records/MissingRecord.js";

/** Feature detail, as a sheet. */
export function FeaturePanel({ layerId, id, onClose }) {
  const router = useRouter();
  const { manifest, getLayer } = useWorkspace();
  const isListed = useViewState((state) => state.listLayerId === layerId);
  const layer = getLayer(layerId);
  const feature = useRecords().mapSource.getFeature(layerId, id);
  if (!layer || !feature) {
    return (
      <Sheet title="Feature" onClose={onClose}>
        <MissingRecord />
      </Sheet>
    );
  }

  const title = getFeatureTitle({
    layer,
    feature,
    keyLists: manifest.keyLists,
  });
  return (
    <Sheet
      title={title}
      subtitle={joinCaption(
        layer.name,
        feature.author && `changed by ${feature.author}`,
      )}
      headerButtons={
        isListed && (
          <IconButton
            icon={ListIcon}
            label={`Back to the ${layer.name} list`}
            onPress={() => router.navigate("/features")}
          />
        )
      }
      actions={
        <FeatureActions
          layer={layer}
          feature={feature}
          title={title}
          onDeleted={onClose}
        />
      }
      onClose={onClose}
    >
      <FeatureDetail layer={layer} feature={feature} />
    </Sheet>
  );
}
