import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../styles/theme";
import { getInitials } from "../../utils/text";
import AppText from "./AppText";
import Icon from "./Icon";

/** A tinted circle with an icon, or with the initials of `name`. */
const Avatar = ({ name, icon, tone = "primary", size = 40 }) => (
  <View
    aria-hidden
    style={[styles.circle, { width: size, height: size, backgroundColor: colors[tone][100] }]}
  >
    {icon ? (
      <Icon name={icon} size={Math.round(size * 0.48)} color={colors[tone][800]} />
    ) : (
      <AppText variant="label" color={colors[tone][800]} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});

export default Avatar;
