import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

/**
 * `leading`, `trailing` and `titleTrailing` (on the title's line) are elements. A pressable row
 * without `trailing` shows a chevron.
 */
const ListRow = ({
  leading,
  title,
  titleStyle,
  titleTrailing,
  subtitle,
  subtitleLineCount,
  trailing,
  isHighlighted,
  onPress,
  style,
  ...containerProps
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.row, isHighlighted && styles.highlighted, style]}
      {...containerProps}
    >
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <Row gap={6}>
            <AppText variant="strong" numberOfLines={6} style={[styles.title, titleStyle]}>
              {title}
            </AppText>
            {titleTrailing}
          </Row>
          {Boolean(subtitle) && (
            <AppText variant="detail" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing ?? (onPress && <Icon name="chevron-right" />)}
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // `trailing` wraps below the text when it would leave the text narrower than this.
  text: { flexGrow: 1, flexBasis: 112 },
  title: { flex: 1 },
  highlighted: { backgroundColor: colors.primary[50] },
});

export default ListRow;
