import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import ShotButton from "./ShotButton";

/** The earlier shots of the current subject. The latest is beside the shutter. */
const PhotoStrip = ({ photos, onPress }) =>
  photos.length > 1 && (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.slice(0, -1).map((photo, index) => (
        <ShotButton key={photo.id} photo={photo} onPress={() => onPress(index)} />
      ))}
    </ScrollView>
  );

const styles = StyleSheet.create({
  strip: { position: "absolute", top: 0, left: 0, right: 0 },
  content: { gap: spacing.sm, padding: spacing.sm },
});

export default PhotoStrip;
