export const LIGHT_COLORS = {
  background: "#F2E8D5",
  card: "#CFE9FB",
  section: "#FDF8EB",
  surface: "#FFFFFF",
  notesBackground: "#E8D9A8",
  gradientStart: "#C9D9BA",
  gradientEnd: "#B7CEDE",
  text: "#1B2420",
  textSecondary: "#4E5F54",
  heading: "#2F4F3A",
  primary: "#256A99",
  onPrimary: "#FFFFFF",
  accent: "#4FA8E0",
  outline: "#7F8C82",
  divider: "#7F8C8240",
  error: "#B0301F",
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  background: "#171B1C",
  card: "#1F3444",
  section: "#242A28",
  surface: "#11181D",
  notesBackground: "#3A3524",
  gradientStart: "#1C261E",
  gradientEnd: "#18242E",
  text: "#F1EDE3",
  textSecondary: "#B4C0B7",
  heading: "#C9D9BA",
  primary: "#8CC8F0",
  onPrimary: "#0C2536",
  accent: "#4FA8E0",
  outline: "#7F8C82",
  divider: "#7F8C8240",
  error: "#FFB4A6",
};

/** Colors that are the same in both themes. */
export const FIXED_COLORS = {
  white: "#FFFFFF",
  backdrop: "#00000080",
  viewerBackground: "#1A1A1A",
  viewerControl: "#FFFFFF29",
  positive: "#47704A",
  negative: "#B0301F",
};

export const FONTS = {
  regular: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
};

export const TYPOGRAPHY = {
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38 },
  displayLarge: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 48 },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { input: 8, badge: 12, card: 16, section: 20, full: 999 };
export const SHADOWS = {
  card: "0px 3px 6px rgba(0, 0, 0, 0.15)",
  header: "0px 4px 10px rgba(0, 0, 0, 0.2)",
};

export const TOUCH_TARGET_DP = 44;
/** Limits text scaling in the header, tab bar and badges, whose width is fixed. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
