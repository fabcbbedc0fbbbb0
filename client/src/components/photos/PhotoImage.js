import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { usePhotoSource } from "../../hooks/photos";
import { colors, radii } from "../../styles/theme";
import Icon from "../shared/Icon";

/** The icon behind it shows while the photo is loading, unreachable or still expected. */
const PhotoImage = ({ photo, isFullSize = false, style }) => {
  const source = usePhotoSource(photo, isFullSize);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={source ? "image" : "clock"} />
      {source && (
        <Image
          source={source}
          contentFit={isFullSize ? "contain" : "cover"}
          recyclingKey={photo.id}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: colors.neutral[200],
  },
});

export default PhotoImage;
