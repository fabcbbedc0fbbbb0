import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../hooks/formatter";
import { joinDetails } from "../../utils/text";
import Touchable from "../shared/Touchable";
import PhotoImage from "./PhotoImage";
import PhotoLabel from "./PhotoLabel";

/** `corner` is drawn at the top right. */
const PhotoTile = ({ photo, timeZone, corner, ...touchableProps }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const label = joinDetails(
    t(`photos.phases.${photo.phase}`),
    photo.takenAt ? formatTime(photo.takenAt, timeZone) : t("photos.expected"),
  );
  return (
    <Touchable {...touchableProps} style={styles.tile}>
      <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
      <PhotoLabel label={label} style={styles.label} />
      <View style={styles.corner}>{corner}</View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: { flex: 1 },
  label: { position: "absolute", left: 6, bottom: 6 },
  corner: { position: "absolute", top: 6, right: 6 },
});

export default PhotoTile;
