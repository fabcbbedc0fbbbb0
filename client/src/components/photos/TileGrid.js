import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";

/** Two columns of 4:3 tiles. */
const TileGrid = ({ children }) => (
  <View style={styles.grid}>
    {Children.toArray(children).map((tile) => (
      <View key={tile.key} style={styles.cell}>
        {tile}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "50%", aspectRatio: 4 / 3, padding: spacing.xs },
});

export default TileGrid;
