import { StyleSheet } from "react-native";

import { sizes } from "../../styles/theme";
import ListRow from "./ListRow";

/** A `ListRow` inside a container that is already padded. */
const CardHeader = (rowProps) => <ListRow {...rowProps} style={styles.header} />;

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, paddingHorizontal: 0, paddingVertical: 0 },
});

export default CardHeader;
