import { StyleSheet, View } from "react-native";

/** `isFlexible` takes the remaining space of the parent. */
const Column = ({ gap = 0, isFlexible, style, ...viewProps }) => (
  <View style={[{ gap }, isFlexible && styles.flexible, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});

export default Column;
