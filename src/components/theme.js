/** Colours of the interface and of the marks that the app draws on the map. */
export const colors = {
  text: "#14202B",
  secondaryText: "#44525E",
  surface: "#FFFFFF",
  background: "#F3F5F4",
  divider: "#D9DFDD",
  outline: "#74828C",
  pressed: "#DCE6E4",
  disabled: "#E3E7E6",
  scrim: "rgba(20, 32, 43, 0.55)",
  primary: "#0B5351",
  primaryTint: "#E1EEEC",
  danger: "#A81E14",
  dangerTint: "#FCECEA",
  warning: "#7A4A00",
  warningTint: "#FFF3DC",
  success: "#1B5E20",
  successTint: "#E6F3E7",
  gps: "#1557D6",
  note: "#D81B3C",
  selection: "#F26B1D",
  casing: "#FFFFFF",
};

const baseText = {
  minWidth: 0,
  color: colors.text,
  fontVariant: ["tabular-nums"],
};

/** Text styles. They use the system font and follow the user's font size. */
export const typography = {
  body: { ...baseText, fontSize: 17 },
  strong: { ...baseText, fontSize: 17, fontWeight: "600" },
  caption: { ...baseText, fontSize: 14, color: colors.secondaryText },
  title: { ...baseText, fontSize: 22, fontWeight: "700" },
  distance: { ...baseText, fontSize: 44, fontWeight: "700" },
};

/** Sizes in dp. */
export const sizes = {
  radius: 12,
  touchTarget: 48,
  mapControl: 56,
  sidePanelWidth: 400,
  sidePanelMinWindowWidth: 768,
  contentMaxWidth: 640,
};

/** Lifts a control or a sheet off the map. */
export const shadow = { boxShadow: "0 1px 6px rgba(20, 32, 43, 0.35)" };

/** Centers content and caps its width on a tablet. */
export const contentColumn = {
  width: "100%",
  maxWidth: sizes.contentMaxWidth,
  alignSelf: "center",
};

/** The border and layout that every input shares. */
export const inputBox = {
  flexDirection: "row",
  alignItems: "center",
  gap: 8,
  paddingLeft: 12,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: sizes.radius,
  backgroundColor: colors.surface,
};
