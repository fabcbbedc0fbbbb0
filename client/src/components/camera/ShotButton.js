import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import Thumbnail from "../photos/Thumbnail";
import UploadStateLabel from "../photos/UploadStateLabel";
import Touchable from "../shared/Touchable";

const ShotButton = ({ photo, onPress }) => {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={`${t("queue.types.photo")}: ${t(`queue.states.${photo.uploadState ?? "sent"}`)}`}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.frame}>
        <Thumbnail photo={photo} size={48} />
      </View>
      <UploadStateLabel uploadState={photo.uploadState} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", alignItems: "center", gap: spacing.xs },
  frame: { borderWidth: 2, borderColor: colors.white, borderRadius: radii.control + 2 },
});

export default ShotButton;
