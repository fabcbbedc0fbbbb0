import { StyleSheet, Switch } from "react-native";

import { colors, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Row from "./Row";

const TRACK_COLORS = { false: colors.neutral[300], true: colors.primary[600] };

const SwitchRow = ({ label, value, onChange, style }) => (
  <Row style={[styles.row, style]}>
    <AppText style={styles.label}>{label}</AppText>
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={TRACK_COLORS}
      thumbColor={colors.white}
      hitSlop={spacing.md}
    />
  </Row>
);

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  label: { flex: 1 },
});

export default SwitchRow;
