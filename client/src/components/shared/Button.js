import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, radii, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

export const BUTTON_VARIANTS = {
  primary: { background: colors.primary[700], text: colors.white },
  secondary: { background: colors.white, border: colors.neutral[300], text: colors.neutral[700] },
  tinted: {
    background: colors.primary[50],
    border: colors.primary[200],
    text: colors.primary[700],
  },
  dashed: {
    background: colors.primary[50],
    border: colors.primary[600],
    text: colors.primary[700],
  },
  danger: { background: colors.danger[700], text: colors.white },
  tintedDanger: {
    background: colors.danger[50],
    border: colors.danger[200],
    text: colors.danger[800],
  },
  dark: { background: colors.neutral[800], text: colors.white },
  plain: { background: colors.transparent, text: colors.primary[700] },
  plainDanger: { background: colors.transparent, text: colors.danger[700] },
};

const Button = ({
  label,
  icon,
  variant = "primary",
  isCompact,
  isPending,
  onPress,
  style,
  ...touchableProps
}) => {
  const { background, border = background, text } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={isPending ? undefined : () => onPress()}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border },
        variant === "dashed" && styles.dashed,
        isCompact && styles.compact,
        style,
      ]}
      {...touchableProps}
    >
      {isPending && <ActivityIndicator color={text} aria-hidden />}
      {icon && !isPending && <Icon name={icon} size={isCompact ? 16 : 20} color={text} />}
      <AppText
        variant={isCompact ? "label" : "strong"}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  dashed: { borderStyle: "dashed", borderWidth: 2 },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});

export default Button;
