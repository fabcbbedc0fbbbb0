import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Column from "./Column";
import Icon from "./Icon";
import Row from "./Row";

/** `action` sits beside the text, and `children` below it. */
const Banner = ({
  tone = "primary",
  icon = "info",
  title,
  message,
  action,
  children,
  ...viewProps
}) => (
  <View
    style={[styles.banner, { backgroundColor: colors[tone][50], borderColor: colors[tone][200] }]}
    {...viewProps}
  >
    <Row>
      <Icon name={icon} color={colors[tone][800]} />
      <Column isFlexible>
        {title && (
          <AppText variant="label" color={colors[tone][800]}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="detail" color={colors[tone][800]}>
            {message}
          </AppText>
        )}
      </Column>
      {action}
    </Row>
    {children}
  </View>
);

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});

export default Banner;
