import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";

/** Buttons or fields side by side, with equal widths. */
const EqualColumns = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1, justifyContent: "center" },
});

export default EqualColumns;
