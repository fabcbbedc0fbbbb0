import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Column from "./Column";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `leading` and `trailing` are elements. A pressable row without `trailing` shows a chevron. */
const ListRow = ({
  leading,
  title,
  titleStyle,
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
        <AppText variant="strong" numberOfLines={3} style={titleStyle}>
          {title}
        </AppText>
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
  highlighted: { backgroundColor: colors.primary[50] },
});

export default ListRow;
