import { StyleSheet } from "react-native";

import { colors, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Checkbox from "./Checkbox";
import Column from "./Column";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** The whole row is one touch target. Without `onChange` it is read-only. */
const CheckRow = ({ label, detail, isChecked, onChange, trailing, style }) => (
  <Touchable
    role="checkbox"
    aria-checked={isChecked}
    disabled={!onChange}
    onPress={() => onChange(!isChecked)}
    style={[styles.row, style]}
  >
    {onChange ? (
      <Checkbox isChecked={isChecked} />
    ) : (
      <Icon
        name={isChecked ? "check" : "minus"}
        color={isChecked ? colors.success[700] : undefined}
      />
    )}
    <Column isFlexible>
      <AppText color={isChecked && onChange ? colors.neutral[500] : undefined}>{label}</AppText>
      {Boolean(detail) && <AppText variant="detail">{detail}</AppText>}
    </Column>
    {trailing}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});

export default CheckRow;
