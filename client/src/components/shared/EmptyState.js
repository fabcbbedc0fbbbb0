import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Avatar from "./Avatar";
import Column from "./Column";

/** `children` are the actions that fill the screen. */
const EmptyState = ({ icon, tone, title, message, children }) => (
  <View style={styles.container}>
    <Column gap={spacing.md} style={styles.summary}>
      <Avatar icon={icon} tone={tone} size={80} />
      <AppText role="heading" aria-level={2} variant="title" isCentered>
        {title}
      </AppText>
      <AppText color={colors.neutral[600]} isCentered>
        {message}
      </AppText>
    </Column>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  summary: { alignItems: "center", marginBottom: spacing.xs },
});

export default EmptyState;
