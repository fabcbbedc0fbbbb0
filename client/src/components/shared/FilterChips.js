import { ScrollView, StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Row from "./Row";
import Touchable from "./Touchable";

/** A single choice in a tab's dark header. `options` are `{value, label}`. */
const FilterChips = ({ options, value, onChange, label }) => (
  <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
    <Row role="radiogroup" aria-label={label} gap={5} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? colors.neutral[900] : colors.white}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.neutral[800] },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  chip: {
    paddingHorizontal: 9,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.neutral[700],
  },
  selected: { backgroundColor: colors.primary[300] },
});

export default FilterChips;
