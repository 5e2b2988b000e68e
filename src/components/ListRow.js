import { Pressable, StyleSheet, Text, View } from "react-native";

import { colors, typography } from "./theme.js";

/**
 * A row of a list or group. It starts with `icon` or a `leading` element, shows
 * `children` under its texts, and ends with a `trailing` control, which is
 * pressed separately.
 */
export function ListRow({
  icon: Icon,
  leading,
  title,
  caption,
  color,
  trailing,
  titleLineCount,
  onPress,
  children,
}) {
  const content = (
    <>
      {Icon ? <Icon color={color ?? colors.primary} size={24} /> : leading}
      <View style={styles.texts}>
        <Text
          numberOfLines={titleLineCount}
          style={[typography.body, color && { color }]}
        >
          {title}
        </Text>
        {Boolean(caption) && <Text style={typography.caption}>{caption}</Text>}
        {children}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  content: {
    flex: 1,
    minHeight: 56,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1, gap: 2 },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: 8 },
});
