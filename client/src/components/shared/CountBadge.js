import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../styles/theme";
import AppText from "./AppText";

const MAX_COUNT = 99;

const CountBadge = ({ count, style }) =>
  count > 0 && (
    <View style={[styles.badge, style]}>
      <AppText variant="badge" color={colors.white}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.danger[600],
  },
});

export default CountBadge;
