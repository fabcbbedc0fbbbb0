import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import AppText from "../shared/AppText";
import Icon from "../shared/Icon";
import Touchable from "../shared/Touchable";

const AddPhotoTile = ({ label, isSecondary, onPress }) => {
  const color = isSecondary ? colors.neutral[600] : colors.primary[700];
  return (
    <Touchable onPress={onPress} style={[styles.tile, isSecondary && styles.secondary]}>
      <Icon name="camera" size={24} color={color} />
      <AppText variant="label" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.primary[600],
    borderRadius: radii.control,
    backgroundColor: colors.primary[50],
  },
  secondary: { borderColor: colors.neutral[300], backgroundColor: colors.neutral[50] },
});

export default AddPhotoTile;
