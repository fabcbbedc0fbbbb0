import { StyleSheet } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import AppText from "../shared/AppText";
import Icon from "../shared/Icon";
import Row from "../shared/Row";

/** A pill that stays legible on any photo. */
const PhotoLabel = ({ label, icon, isError, style }) => (
  <Row gap={spacing.xs} style={[styles.label, isError && styles.error, style]}>
    {icon && <Icon name={icon} size={12} color={colors.white} />}
    {label && (
      <AppText
        variant="badge"
        color={colors.white}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.text}
      >
        {label}
      </AppText>
    )}
  </Row>
);

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.photoOverlay,
  },
  text: { flexShrink: 1 },
  error: { backgroundColor: colors.danger[700] },
});

export default PhotoLabel;
