import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** `tone` names one of the theme's colour ramps. */
const Badge = ({ label, icon, tone = "neutral" }) => (
  <View style={[styles.badge, { backgroundColor: colors[tone][100] }]}>
    {icon && <Icon name={icon} size={12} color={colors[tone][800]} />}
    <AppText variant="badge" color={colors[tone][800]} style={styles.label}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});

export default Badge;
