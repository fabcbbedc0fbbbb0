import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../styles/theme";
import Icon from "./Icon";

/** The box only. Its parent is the touch target. */
const Checkbox = ({ isChecked, style }) => (
  <View style={[styles.box, isChecked && styles.checked, style]}>
    {isChecked && <Icon name="check" size={16} color={colors.white} />}
  </View>
);

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.neutral[500],
    backgroundColor: colors.white,
  },
  checked: { borderColor: colors.success[700], backgroundColor: colors.success[700] },
});

export default Checkbox;
