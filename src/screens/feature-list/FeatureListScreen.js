import { Redirect, useRouter } from "expo-router";
import { useMemo, useState } from "react";

import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { ListIcon, PlusIcon } from "../../components/icons.js";
import { RowList } from "../../components/RowList.js";
import { Screen } from "../../components/Screen.js";
import {
  useRecords,
  useViewState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { canAddFeature } from "../../lib/editing/edit-permissions.js";
import { joinCaption } from "../../lib/formatting.js";
import { useGoBack } from "../hooks/use-go-back.js";
import { FeatureRow } from "./FeatureRow.js";
import { FilterBar, FilterValuePicker, listFilterFields } from "./FilterBar.js";
import { useListOrigin } from "./use-list-origin.js";

const PAGE_SIZE = 50;

/** One layer's features, nearest first; a table's rows in their own order. */
export function FeatureListScreen() {
  const layer = useWorkspace().getLayer(
    useViewState((state) => state.listLayerId),
  );
  return layer ? <FeatureList layer={layer} /> : <Redirect href="/map" />;
}

function FeatureList({ layer }) {
  const router = useRouter();
  const { draftStore } = useWorkspace();
  const records = useRecords();
  const goBack = useGoBack();
  const layerId = layer.id;
  const hasGeometry = layer.geometryType !== "none";
  const { position, isGps } = useListOrigin({ hasGeometry });
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [pickerField, setPickerField] = useState(null);
  const filter = useViewState(({ listFilters }) => {
    // A package update may have removed the field of a stored filter.
    const storedFilter = listFilters[layerId];
    return listFilterFields(layer).some(
      (field) => field.name === storedFilter?.fieldName,
    )
      ? storedFilter
      : null;
  });

  const features = useMemo(
    () =>
      records.mapSource.listNearestFeatures({
        layerId,
        position,
        filter,
        limit,
      }),
    [records, layerId, position, filter, limit],
  );
  const countText = useMemo(() => {
    const { countFeatures } = records.mapSource;
    return `${countFeatures({ layerId, filter })} of ${countFeatures({ layerId, filter: null })}`;
  }, [records, layerId, filter]);

  function addRow() {
    draftStore.startDraft({ type: "feature", layerId, step: "form" });
    router.navigate({
      pathname: "/table-row",
      params: { layerId, id: draftStore.getState().draft.id },
    });
  }

  if (pickerField) {
    return (
      <Screen>
        <FilterValuePicker
          layer={layer}
          field={pickerField}
          onClose={() => setPickerField(null)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={layer.name}
      subtitle={joinCaption(
        countText,
        hasGeometry &&
          (isGps ? "nearest to you first" : "nearest to the map centre first"),
      )}
      onBack={goBack}
      actions={
        !hasGeometry &&
        canAddFeature(layer) && (
          <Button
            label="Add row"
            icon={PlusIcon}
            variant="primary"
            onPress={addRow}
          />
        )
      }
    >
      <FilterBar layer={layer} filter={filter} onChooseField={setPickerField} />
      <RowList
        testID="features"
        data={features}
        renderItem={({ item }) => (
          <FeatureRow layer={layer} feature={item} origin={position} />
        )}
        onEndReached={() => features.length >= limit && setLimit(limit * 2)}
        ListEmptyComponent={
          <EmptyState
            icon={ListIcon}
            message={
              filter ? "Nothing matches this filter." : "This layer is empty."
            }
          />
        }
      />
    </Screen>
  );
}
