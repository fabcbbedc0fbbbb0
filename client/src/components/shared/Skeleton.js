import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { colors, radii, spacing } from "../../styles/theme";
import Card from "./Card";
import Column from "./Column";
import Row from "./Row";

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

/** Cards with a heading row, and a block of `blockHeight` for the rest of their content. */
const Skeleton = ({ cardCount = 3, blockHeight = 0 }) => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.container, !isMotionReduced && PULSE]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.shape, styles.square]} />
            <Column isFlexible gap={spacing.sm}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Column>
          </Row>
          {blockHeight > 0 && <View style={[styles.shape, { height: blockHeight }]} />}
        </Card>
      ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: "hidden", gap: spacing.md, padding: spacing.lg },
  shape: { borderRadius: radii.control, backgroundColor: colors.neutral[200] },
  square: { width: 48, height: 48 },
  title: { width: "65%", height: 16 },
  subtitle: { width: "40%", height: 12 },
});

export default Skeleton;
