import { StyleSheet, View } from "react-native";

import Touchable from "../shared/Touchable";
import PhotoImage from "./PhotoImage";
import PhotoLabel from "./PhotoLabel";

/** `corner` is drawn at the top right. */
const PhotoTile = ({ photo, label, corner, ...touchableProps }) => (
  <Touchable {...touchableProps} style={styles.tile}>
    <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
    <PhotoLabel label={label} style={styles.label} />
    <View style={styles.corner}>{corner}</View>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: { flex: 1 },
  label: { position: "absolute", left: 6, bottom: 6, maxWidth: "94%" },
  corner: { position: "absolute", top: 6, right: 6 },
});

export default PhotoTile;
