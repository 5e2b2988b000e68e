import { useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Badge } from "../../../components/Badge.js";
import { Button } from "../../../components/Button.js";
import {
  ChevronDownIcon,
  ChevronRightIcon,
  CloudOffIcon,
  ListIcon,
  PencilIcon,
} from "../../../components/icons.js";
import { LayerSymbol } from "../../../components/LayerSymbol.js";
import { ListRow } from "../../../components/ListRow.js";
import { SymbolSwatch } from "../../../components/map/SymbolSwatch.js";
import { RowList } from "../../../components/RowList.js";
import { Sheet } from "../../../components/Sheet.js";
import { colors, typography } from "../../../components/theme.js";
import { Toggle } from "../../../components/Toggle.js";
import {
  useViewState,
  useWorkspace,
} from "../../../contexts/WorkspaceContext.js";

const MAX_LEGEND_ROW_COUNT = 60;

/** Layers. A row expands to its legend and leads to its feature list. */
export function LayersPanel({ onClose }) {
  const { manifest } = useWorkspace();
  return (
    <Sheet title="Layers" onClose={onClose}>
      <RowList
        data={manifest.layers}
        renderItem={({ item }) => <LayerRow layer={item} />}
      />
    </Sheet>
  );
}

function LayerRow({ layer }) {
  const { viewStore } = useWorkspace();
  const isVisible = useViewState((state) =>
    state.visibleLayerIds.includes(layer.id),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const isRaster = layer.kind === "raster";
  const isDrawn = layer.offline && (isRaster || layer.geometryType !== "none");
  const canExpand = layer.offline && !isRaster;
  const Chevron = isExpanded ? ChevronDownIcon : ChevronRightIcon;

  return (
    <>
      <ListRow
        leading={
          <View style={styles.leading}>
            {canExpand && <Chevron color={colors.secondaryText} size={18} />}
            <LayerSymbol layer={layer} />
          </View>
        }
        title={layer.name}
        color={layer.offline ? undefined : colors.secondaryText}
        trailing={
          isDrawn && (
            <Toggle
              label={layer.name}
              isOn={isVisible}
              onChange={(isOn) => viewStore.setLayerVisibility(layer.id, isOn)}
            />
          )
        }
        onPress={canExpand ? () => setIsExpanded(!isExpanded) : undefined}
      >
        {layer.offline && layer.editable && (
          <Badge label="editable" tone="info" icon={PencilIcon} />
        )}
        {!layer.offline && <Badge label="not exported" icon={CloudOffIcon} />}
      </ListRow>
      {isExpanded && <LayerLegend layer={layer} />}
    </>
  );
}

function LayerLegend({ layer }) {
  const router = useRouter();
  const { viewStore } = useWorkspace();
  // Scale bands and data-defined colours give several classes with one label.
  const labelledClasses = (layer.style?.classes ?? []).filter(
    ({ label, symbols }) => label && symbols.length > 0,
  );
  const classesByLabel = new Map(
    labelledClasses.map((styleClass) => [styleClass.label, styleClass]),
  );
  const hiddenCount = classesByLabel.size - MAX_LEGEND_ROW_COUNT;

  function openList() {
    viewStore.setListLayer(layer.id);
    viewStore.closePanel();
    router.navigate("/features");
  }

  return (
    <View style={styles.legend}>
      <Button
        label={layer.geometryType === "none" ? "List rows" : "List nearest"}
        icon={ListIcon}
        onPress={openList}
      />
      {[...classesByLabel.values()]
        .slice(0, MAX_LEGEND_ROW_COUNT)
        .map(({ label, symbols }) => (
          <View key={label} style={styles.legendRow}>
            <SymbolSwatch geometryType={layer.geometryType} symbols={symbols} />
            <Text style={styles.legendLabel}>{label}</Text>
          </View>
        ))}
      {hiddenCount > 0 && (
        <Text style={typography.caption}>and {hiddenCount} more</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  leading: {
    minWidth: 52,
    marginLeft: -8,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 4,
  },
  legend: {
    paddingVertical: 12,
    paddingLeft: 32,
    paddingRight: 16,
    gap: 8,
    backgroundColor: colors.background,
  },
  legendRow: { flexDirection: "row", alignItems: "center", gap: 12 },
  legendLabel: { ...typography.body, flex: 1 },
});
