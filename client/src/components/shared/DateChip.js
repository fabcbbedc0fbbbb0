import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../hooks/formatter";
import { colors, fonts, radii, spacing } from "../../styles/theme";
import { toMoment } from "../../utils/dates";
import AppText from "./AppText";

const DateChip = ({ instant, timeZone, tone = "primary" }) => {
  const { formatShortWeekday } = useFormatter();
  return (
    <View style={[styles.chip, { backgroundColor: colors[tone][100] }]}>
      <AppText variant="badge" color={colors[tone][800]}>
        {formatShortWeekday(instant, timeZone).toUpperCase()}
      </AppText>
      <AppText variant="heading" color={colors[tone][800]} style={styles.day}>
        {toMoment(instant, timeZone).date()}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    minWidth: 48,
    minHeight: 48,
    padding: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  day: { fontFamily: fonts.bold, lineHeight: 22 },
});

export default DateChip;
