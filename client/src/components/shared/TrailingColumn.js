import { StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import Column from "./Column";

/** The right-aligned end of a list row: a value with a badge below it. */
const TrailingColumn = ({ children }) => (
  <Column gap={spacing.xs} style={styles.column}>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  column: { alignItems: "flex-end" },
});

export default TrailingColumn;
