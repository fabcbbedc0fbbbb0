import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Column from "./Column";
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
      <Column isFlexible>
        <Row gap={6}>
          <AppText variant="strong" numberOfLines={4} style={[styles.title, titleStyle]}>
            {title}
          </AppText>
          {titleTrailing}
        </Row>
        {Boolean(subtitle) && (
          <AppText variant="detail" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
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
  title: { flex: 1 },
  highlighted: { backgroundColor: colors.primary[50] },
});

export default ListRow;
