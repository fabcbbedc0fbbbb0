import { StyleSheet } from "react-native";

import { colors, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** An inline action. Its negative margins give it a full touch target without taking the space. */
const TextLink = ({ label, variant = "label", color = colors.primary[700], onPress }) => (
  <Touchable onPress={() => onPress()} style={styles.link}>
    <AppText variant={variant} color={color}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    justifyContent: "center",
  },
});

export default TextLink;
