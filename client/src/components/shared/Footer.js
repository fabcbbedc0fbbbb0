import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/theme";

/** The bar that keeps a screen's main action within thumb reach. */
const Footer = ({ children }) => <View style={styles.footer}>{children}</View>;

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.neutral[200],
    backgroundColor: colors.white,
  },
});

export default Footer;
