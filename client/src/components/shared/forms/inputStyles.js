import { StyleSheet } from "react-native";

import { colors, fonts, radii, spacing, typography } from "../../../styles/theme";

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.neutral[500],
    borderRadius: radii.control,
    backgroundColor: colors.white,
  },
  focused: { borderColor: colors.primary[700], boxShadow: `0 0 0 1px ${colors.primary[700]}` },
  invalid: { borderColor: colors.danger[700], boxShadow: `0 0 0 1px ${colors.danger[700]}` },
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.neutral[900],
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
});
