export const colors = {
  primary: {
    50: "#f0fdfa",
    100: "#ccfbf1",
    200: "#99f6e4",
    300: "#5eead4",
    600: "#0d9488",
    700: "#0f766e",
    800: "#115e59",
  },
  sameDay: {
    50: "#fff7ed",
    100: "#ffedd5",
    200: "#fed7aa",
    600: "#ea580c",
    700: "#c2410c",
    800: "#9a3412",
  },
  success: {
    50: "#ecfdf5",
    100: "#d1fae5",
    200: "#a7f3d0",
    300: "#6ee7b7",
    600: "#059669",
    700: "#047857",
    800: "#065f46",
  },
  warning: {
    50: "#fffbeb",
    100: "#fef3c7",
    200: "#fde68a",
    600: "#d97706",
    700: "#b45309",
    800: "#92400e",
  },
  danger: {
    50: "#fff1f2",
    100: "#ffe4e6",
    200: "#fecdd3",
    600: "#e11d48",
    700: "#be123c",
    800: "#9f1239",
  },
  neutral: {
    50: "#f8fafc",
    100: "#f1f5f9",
    200: "#e2e8f0",
    300: "#cbd5e1",
    500: "#64748b",
    600: "#475569",
    700: "#334155",
    800: "#1e293b",
    900: "#0f172a",
    950: "#020617",
  },
  white: "#ffffff",
  transparent: "transparent",
  backdrop: "rgba(15, 23, 42, 0.5)",
  photoOverlay: "rgba(15, 23, 42, 0.8)",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 52 };

export const shadows = { card: "0 1px 2px rgba(15, 23, 42, 0.06)" };

export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
};
