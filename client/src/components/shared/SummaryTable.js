import { StyleSheet, View } from "react-native";

import { colors, fonts, radii, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Row from "./Row";

/** `rows` are `[label, value]` pairs. Falsy rows are skipped. */
const SummaryTable = ({ rows }) => (
  <View style={styles.table}>
    {rows.filter(Boolean).map(([label, value], index) => (
      <Row key={index} style={styles.row}>
        <AppText variant="detail" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" style={styles.value}>
          {value}
        </AppText>
      </Row>
    ))}
  </View>
);

const styles = StyleSheet.create({
  table: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.neutral[50],
  },
  row: { alignItems: "flex-start" },
  label: { flex: 1 },
  value: { maxWidth: "62%", textAlign: "right", fontFamily: fonts.medium },
});

export default SummaryTable;
