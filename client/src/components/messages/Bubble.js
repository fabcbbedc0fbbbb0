import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";

const Bubble = ({ isOwn, children }) => (
  <View style={[styles.bubble, isOwn ? styles.own : styles.received]}>{children}</View>
);

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "85%",
    gap: spacing.xs,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  own: { alignSelf: "flex-end", borderBottomRightRadius: 4, backgroundColor: colors.primary[700] },
  received: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.neutral[200],
    backgroundColor: colors.white,
  },
});

export default Bubble;
