import { StyleSheet } from "react-native";

import { colors, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** The row that expands and collapses a card. `tone` tints it. */
const DisclosureHeader = ({ icon, title, detail, tone, isExpanded, onPress }) => {
  const color = tone ? colors[tone][800] : colors.neutral[600];
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.header, tone && { backgroundColor: colors[tone][50] }]}
    >
      {icon && <Icon name={icon} color={tone ? color : colors.primary[700]} />}
      <AppText variant="strong" style={styles.title}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="detail" color={color} style={styles.detail}>
          {detail}
        </AppText>
      )}
      <Icon name={isExpanded ? "chevron-up" : "chevron-down"} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  detail: { maxWidth: "45%", textAlign: "right" },
});

export default DisclosureHeader;
