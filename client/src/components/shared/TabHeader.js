import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, fonts, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Column from "./Column";
import LightStatusBar from "./LightStatusBar";
import Row from "./Row";

/** The dark header of a tab's first screen. `children` are its buttons. */
const TabHeader = ({ overline, title, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <Row gap={spacing.sm} style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <LightStatusBar />
      <Column isFlexible>
        <AppText
          variant="label"
          color={colors.primary[300]}
          numberOfLines={1}
          style={styles.overline}
        >
          {overline}
        </AppText>
        <AppText
          role="heading"
          aria-level={1}
          variant="title"
          color={colors.white}
          numberOfLines={2}
        >
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.neutral[800],
  },
  overline: { minHeight: 20, fontFamily: fonts.medium },
});

export default TabHeader;
