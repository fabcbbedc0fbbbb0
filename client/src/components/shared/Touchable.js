import { Pressable, StyleSheet } from "react-native";

/** A `Pressable` that shows its pressed state. */
const Touchable = ({ style, ...pressableProps }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});

export default Touchable;
