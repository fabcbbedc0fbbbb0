import { StyleSheet } from "react-native";

import { colors, radii, sizes } from "../../styles/theme";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `isOnDark` is the round button of a tab's dark header. */
const IconButton = ({
  icon,
  label,
  color = colors.neutral[900],
  size = 22,
  isOnDark,
  badgeCount = 0,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, isOnDark && styles.onDark]}
    {...touchableProps}
  >
    <Icon name={icon} size={size} color={isOnDark ? colors.white : color} />
    <CountBadge count={badgeCount} style={styles.badge} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  onDark: { backgroundColor: colors.neutral[700] },
  badge: { position: "absolute", top: -2, right: -2 },
});

export default IconButton;
