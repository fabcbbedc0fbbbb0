import { StyleSheet, View } from "react-native";

import { colors } from "../../styles/theme";

const ProgressBar = ({ value, total, label }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={total}
    aria-valuenow={value}
    style={styles.track}
  >
    <View style={[styles.fill, { width: `${total > 0 ? (100 * value) / total : 0}%` }]} />
  </View>
);

const styles = StyleSheet.create({
  track: { height: 4, backgroundColor: colors.neutral[200] },
  fill: { height: 4, backgroundColor: colors.success[600] },
});

export default ProgressBar;
