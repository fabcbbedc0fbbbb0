import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";

const Row = ({ gap = spacing.md, isWrapping, style, ...viewProps }) => (
  <View style={[styles.row, { gap }, isWrapping && styles.wrapping, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
});

export default Row;
