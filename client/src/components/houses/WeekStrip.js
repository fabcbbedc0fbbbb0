import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../hooks/formatter";
import { colors, radii } from "../../styles/theme";
import { toMoment } from "../../utils/dates";
import AppText from "../shared/AppText";
import Column from "../shared/Column";
import Icon from "../shared/Icon";
import Row from "../shared/Row";

const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

const getMarker = ({ status, assigned, sameDay }) => {
  if (status === "finished") return { icon: "check", tone: "success" };
  if (!assigned) return { icon: "user-x", tone: "warning" };
  return sameDay ? { icon: "zap", tone: "sameDay" } : { icon: "user", tone: "primary" };
};

/** Seven days from today. A bar is an occupied night, from one day's centre to the next. */
const WeekStrip = ({ house: { today, occupiedNights, weekCleanings } }) => {
  const { t } = useTranslation();
  const { formatShortWeekday } = useFormatter();

  const renderDay = (dayIndex) => {
    const cleaning = weekCleanings.find((candidate) => candidate.dayIndex === dayIndex);
    const marker = cleaning && getMarker(cleaning);
    const [isMorningOccupied, isEveningOccupied] = occupiedNights.slice(dayIndex);
    return (
      <Column key={dayIndex} isFlexible gap={2}>
        <AppText variant={dayIndex === 0 ? "badge" : "caption"} isCentered numberOfLines={1}>
          {formatShortWeekday(toMoment(today).add(dayIndex, "days"))}
        </AppText>
        <View style={styles.track}>
          <View
            style={[
              styles.half,
              isMorningOccupied && styles.occupied,
              dayIndex === 0 && styles.start,
              !isEveningOccupied && styles.end,
            ]}
          />
          <View
            style={[
              styles.half,
              isEveningOccupied && styles.occupied,
              !isMorningOccupied && styles.start,
              dayIndex === 6 && styles.end,
            ]}
          />
          {marker && (
            <View style={[styles.marker, { backgroundColor: colors[marker.tone][700] }]}>
              <Icon name={marker.icon} size={12} color={colors.white} />
            </View>
          )}
        </View>
      </Column>
    );
  };

  const label = t("houses.weekSummary", {
    cleaningCount: weekCleanings.length,
    nightCount: occupiedNights.slice(1).filter(Boolean).length,
  });
  return (
    <Row accessible role="img" aria-label={label} gap={0}>
      {DAY_INDEXES.map(renderDay)}
    </Row>
  );
};

const styles = StyleSheet.create({
  track: { height: 24, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  half: { flex: 1, height: 8 },
  occupied: { backgroundColor: colors.neutral[300] },
  start: { borderTopLeftRadius: 4, borderBottomLeftRadius: 4 },
  end: { borderTopRightRadius: 4, borderBottomRightRadius: 4 },
  marker: {
    position: "absolute",
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: radii.pill,
  },
});

export default WeekStrip;
