import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** `options` are `{value, label}`. `trackColor` selects the pill style for a dark background. */
const SegmentedControl = ({ options, value, onChange, label, trackColor }) => (
  <View
    role="radiogroup"
    aria-label={label}
    style={[styles.track, trackColor && [styles.pill, { backgroundColor: trackColor }]]}
  >
    {options.map((option) => {
      const isSelected = option.value === value;
      const unselectedColor = trackColor ? colors.white : colors.neutral[600];
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.target, !trackColor && styles.flexible]}
        >
          <View
            style={[
              styles.segment,
              trackColor && [styles.pill, styles.wide],
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? colors.neutral[900] : unselectedColor}
              isCentered
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    borderRadius: radii.control,
    backgroundColor: colors.neutral[200],
  },
  target: { minHeight: sizes.touchTarget, padding: spacing.xs },
  flexible: { flexGrow: 1, flexShrink: 1 },
  segment: { flexGrow: 1, justifyContent: "center", padding: spacing.xs, borderRadius: radii.sm },
  pill: { borderRadius: radii.pill },
  wide: { paddingHorizontal: 14 },
  selected: { backgroundColor: colors.white, boxShadow: shadows.card },
});

export default SegmentedControl;
