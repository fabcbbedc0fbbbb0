import { StyleSheet, Text } from "react-native";

import { colors, typography } from "../../styles/theme";

const MAX_FONT_SCALE = 1.6;
const SECONDARY_VARIANTS = ["detail", "caption"];

/** `variant` is a key of the theme's typography. */
const AppText = ({ variant = "body", color, isCentered, style, ...textProps }) => {
  const defaultColor = SECONDARY_VARIANTS.includes(variant)
    ? colors.neutral[600]
    : colors.neutral[900];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: color ?? defaultColor },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});

export default AppText;
