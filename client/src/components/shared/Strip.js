import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, fonts, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Row from "./Row";
import Touchable from "./Touchable";

/** A full-width notice below a screen's header. */
const Strip = ({ tone, icon, message, onPress, onDismiss }) => {
  const { t } = useTranslation();
  const color = colors[tone][800];
  const Container = onPress ? Touchable : View;
  return (
    <Row gap={0} aria-live="polite" style={{ backgroundColor: colors[tone][100] }}>
      <Container onPress={onPress} style={styles.content}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="detail" color={color} style={styles.message}>
          {message}
        </AppText>
        {onPress && <Icon name="chevron-right" size={16} color={color} />}
      </Container>
      {onDismiss && (
        <IconButton
          icon="x"
          size={16}
          color={color}
          label={t("common.dismiss")}
          onPress={() => onDismiss()}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1, fontFamily: fonts.medium },
});

export default Strip;
