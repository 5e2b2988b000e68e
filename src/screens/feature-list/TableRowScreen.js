import { useLocalSearchParams } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";

import { Screen } from "../../components/Screen.js";
import {
  useDraftState,
  useRecords,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { getFeatureTitle } from "../../lib/feature-text.js";
import { DraftForm } from "../form/DraftForm.js";
import { useCancelEditing } from "../form/use-cancel-editing.js";
import { useGoBack } from "../hooks/use-go-back.js";
import { FeatureActions } from "../records/FeatureActions.js";
import { FeatureDetail } from "../records/FeatureDetail.js";

/** Shows or edits one row of a table without geometry. */
export function TableRowScreen() {
  const { layerId, id } = useLocalSearchParams();
  const { manifest, getLayer } = useWorkspace();
  const { mapSource } = useRecords();
  const isEditing = useDraftState((state) => state.draft?.id === id);
  const goBack = useGoBack();
  const layer = getLayer(layerId);
  const feature = layer && mapSource.getFeature(layerId, id);

  const isGone = !feature && !isEditing;
  // iOS's back swipe would leave the draft open behind the list, where it blocks every other edit.
  usePreventRemove(isEditing, useCancelEditing());

  const leaveScreen = useEffectEvent(goBack);
  useEffect(() => {
    if (isGone) leaveScreen();
  }, [isGone]);

  if (!feature || isEditing)
    return <Screen>{isEditing && <DraftForm />}</Screen>;

  const title = getFeatureTitle({
    layer,
    feature,
    keyLists: manifest.keyLists,
  });
  return (
    <Screen
      title={title}
      subtitle={layer.name}
      onBack={goBack}
      actions={
        layer.editable && (
          <FeatureActions layer={layer} feature={feature} title={title} />
        )
      }
    >
      <FeatureDetail layer={layer} feature={feature} />
    </Screen>
  );
}
