import { getAttribute } from "@fieldpeg/common/validation/validate-attributes.js";
import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { PhotoGrid } from "../../components/photos/PhotoGrid.js";
import { ReceiptBadge } from "../../components/ReceiptBadge.js";
import { ScrollContent } from "../../components/ScrollContent.js";
import { colors, typography } from "../../components/theme.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { getEditPermissions } from "../../lib/editing/edit-permissions.js";
import { formatFieldValue, getDistinctLabel } from "../../lib/feature-text.js";

const MAX_SHOWN_EMPTY_COUNT = 5;

/** A feature's sync state, photos and labelled values. */
export function FeatureDetail({ layer, feature }) {
  const { manifest, mapSource, mediaFiles } = useWorkspace();
  const [showsEmptyFields, setShowsEmptyFields] = useState(false);
  const { notice } = getEditPermissions({ layer, feature });
  const getValue = (field) => getAttribute(feature.attributes, field.name);

  const attachments = layer.fields
    .filter(
      (field) => field.format === "attachment" && getValue(field) !== null,
    )
    .map((field) => ({
      id: field.name,
      uri: mapSource.getAttachmentUri(getValue(field)),
    }))
    .filter(({ uri }) => uri?.startsWith("data:image/"));
  const fields = layer.fields.filter(
    (field) =>
      !field.hidden && !attachments.some(({ id }) => id === field.name),
  );

  const filledFields = fields.filter((field) => getValue(field) !== null);
  const emptyCount = fields.length - filledFields.length;
  const isCollapsed = !showsEmptyFields && emptyCount > MAX_SHOWN_EMPTY_COUNT;

  return (
    <ScrollContent style={styles.content}>
      <ReceiptBadge record={feature} />
      {notice && <Banner tone="neutral" message={notice} />}
      <PhotoGrid
        photos={[...attachments, ...mediaFiles.listPhotos(feature.media ?? [])]}
      />
      <View>
        {(isCollapsed ? filledFields : fields).map((field) => {
          const text = formatFieldValue({
            field,
            value: getValue(field),
            keyLists: manifest.keyLists,
          });
          return (
            <View key={field.name} style={styles.row}>
              <Text style={styles.label}>
                {getDistinctLabel({ layer, field })}
              </Text>
              <Text
                selectable
                style={[styles.value, !text && styles.emptyValue]}
              >
                {text || "Not set"}
              </Text>
            </View>
          );
        })}
      </View>
      {isCollapsed && (
        <Button
          label={`Show ${emptyCount} empty fields`}
          onPress={() => setShowsEmptyFields(true)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 8, gap: 8 },
  row: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: 12,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  label: { ...typography.caption, flex: 2 },
  value: { ...typography.body, flex: 3 },
  emptyValue: { ...typography.caption, fontStyle: "italic" },
});
