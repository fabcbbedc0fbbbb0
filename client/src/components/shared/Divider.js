import { StyleSheet, View } from "react-native";

import { colors } from "../../styles/theme";

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colors.neutral[100] },
});

export default Divider;
