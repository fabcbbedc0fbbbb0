import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../styles/theme";
import Touchable from "./Touchable";

/** `isFlush` removes the padding, for rows that bring their own. */
const Card = ({ isFlush, onPress, style, ...viewProps }) => {
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.white,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.neutral[200],
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: "hidden" },
});

export default Card;
