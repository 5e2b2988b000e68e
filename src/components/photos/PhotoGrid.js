import { useState } from "react";
import { Image, Pressable, StyleSheet, Text, View } from "react-native";

import { ImageOffIcon } from "../icons.js";
import { colors, sizes, typography } from "../theme.js";
import { PhotoViewer } from "./PhotoViewer.js";

const THUMBNAIL_SIZE_DP = 88;

/**
 * Thumbnails that open the full-screen viewer. Each of `photos` is `{ id, uri }`,
 * with a null `uri` if the file is not on this device. With `onRemove(id)`, the
 * viewer offers to remove a photo.
 */
export function PhotoGrid({ photos, onRemove }) {
  const [openId, setOpenId] = useState(null);
  if (photos.length === 0) return null;

  function removePhoto(id) {
    setOpenId(null);
    onRemove(id);
  }

  return (
    <View style={styles.grid}>
      {photos.map(({ id, uri }, index) =>
        uri ? (
          <Pressable
            key={id}
            role="button"
            aria-label={`Photo ${index + 1}`}
            onPress={() => setOpenId(id)}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <Image
              source={{ uri }}
              resizeMethod="resize"
              style={styles.thumbnail}
            />
          </Pressable>
        ) : (
          <Pressable
            key={id}
            role="button"
            disabled={!onRemove}
            onPress={() => onRemove(id)}
            style={styles.missing}
          >
            <ImageOffIcon color={colors.secondaryText} size={24} />
            <Text style={typography.caption}>Not on device</Text>
          </Pressable>
        ),
      )}
      {openId !== null && (
        <PhotoViewer
          photos={photos.filter((photo) => photo.uri)}
          initialId={openId}
          onRemove={onRemove && removePhoto}
          onClose={() => setOpenId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  pressed: { opacity: 0.7 },
  thumbnail: {
    width: THUMBNAIL_SIZE_DP,
    height: THUMBNAIL_SIZE_DP,
    borderRadius: sizes.radius,
    backgroundColor: colors.disabled,
  },
  missing: {
    minWidth: THUMBNAIL_SIZE_DP,
    minHeight: THUMBNAIL_SIZE_DP,
    padding: 4,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderRadius: sizes.radius,
    backgroundColor: colors.disabled,
  },
});
