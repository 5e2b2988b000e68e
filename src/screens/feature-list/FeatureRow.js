import { useRouter } from "expo-router";

import { IconButton } from "../../components/IconButton.js";
import { MapIcon } from "../../components/icons.js";
import { colors } from "../../components/theme.js";
import {
  findNearestOnSegments,
  listGeometrySegments,
} from "../../lib/editing/nearest-position.js";
import { formatDistance } from "../../lib/formatting.js";
import { createFeatureItem } from "../../lib/identify-items.js";
import { useMapNavigation } from "../hooks/use-map-navigation.js";
import { ItemRow } from "../records/ItemRow.js";
import { useItemTitle } from "../records/use-item-title.js";

/** A row that starts Navigate-to, or opens a feature that has no geometry. */
export function FeatureRow({ layer, feature, origin }) {
  const router = useRouter();
  const { showOnMap, startNavigation } = useMapNavigation();
  const item = createFeatureItem({ layer, feature });
  const label = useItemTitle(item);
  const { id, geometry } = feature;
  const nearest =
    geometry && findNearestOnSegments(listGeometrySegments(geometry), origin);

  if (layer.geometryType === "none") {
    return (
      <ItemRow
        item={item}
        caption={null}
        onPress={() =>
          router.navigate({
            pathname: "/table-row",
            params: { layerId: layer.id, id },
          })
        }
      />
    );
  }
  if (!nearest)
    return (
      <ItemRow
        item={item}
        caption="No position"
        onPress={() => showOnMap({ item, geometry })}
      />
    );
  return (
    <ItemRow
      item={item}
      caption={formatDistance(nearest.distanceMeters)}
      trailing={
        <IconButton
          icon={MapIcon}
          label={`Show ${label} on the map`}
          color={colors.primary}
          onPress={() => showOnMap({ item, geometry })}
        />
      }
      onPress={() => startNavigation({ geometry, label, item })}
    />
  );
}
