import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import Row from "../shared/Row";

const StepDots = ({ stepCount, stepIndex }) => (
  <Row gap={spacing.sm} style={styles.row}>
    {Array.from({ length: stepCount }, (_, index) => (
      <View
        key={index}
        style={[
          styles.dot,
          index < stepIndex && styles.done,
          index === stepIndex && styles.current,
        ]}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.neutral[300] },
  done: { backgroundColor: colors.success[600] },
  current: { width: 28, backgroundColor: colors.primary[700] },
});

export default StepDots;
