import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../hooks/formatter";
import { spacing } from "../../styles/theme";
import { countDaysFromToday } from "../../utils/dates";
import { getFirstName, joinDetails } from "../../utils/text";
import SameDayBadge from "../cleanings/SameDayBadge";
import AppText from "../shared/AppText";
import Badge from "../shared/Badge";
import Column from "../shared/Column";
import DateChip from "../shared/DateChip";
import Row from "../shared/Row";

const NextCleaning = ({ cleaning, timeZone }) => {
  const { t } = useTranslation();
  const { formatTimeRange, formatZonedTime, formatInlineDay, formatShortDate } = useFormatter();
  const { checkoutAt, nextCheckinAt, sameDay, cleanerName } = cleaning;

  const describeAssignment = () => {
    if (!cleanerName)
      return (
        nextCheckinAt && t("cleanings.nextGuest", { day: formatInlineDay(nextCheckinAt, timeZone) })
      );
    const progress =
      cleaning.status === "in_progress"
        ? t("run.areaProgress", {
            doneCount: cleaning.photographedAreaCount,
            count: cleaning.areaCount,
          })
        : t(`cleanings.confirmations.${cleaning.confirmationStatus}`);
    return joinDetails(getFirstName(cleanerName), progress);
  };
  // The chip has no month.
  const distantDate =
    Math.abs(countDaysFromToday(checkoutAt, timeZone)) >= 7 &&
    formatShortDate(checkoutAt, timeZone);

  return (
    <Row>
      <DateChip instant={checkoutAt} timeZone={timeZone} tone={sameDay ? "sameDay" : "primary"} />
      <Row isWrapping gap={spacing.xs} style={styles.summary}>
        <Column style={styles.text}>
          <AppText variant="strong">
            {sameDay
              ? formatTimeRange(checkoutAt, nextCheckinAt, timeZone)
              : t("cleanings.fromTime", { time: formatZonedTime(checkoutAt, timeZone) })}
          </AppText>
          <AppText variant="detail">{joinDetails(distantDate, describeAssignment())}</AppText>
        </Column>
        {sameDay && <SameDayBadge />}
        {!cleanerName && <Badge tone="warning" label={t("cleaners.none")} />}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  summary: { flex: 1 },
  text: { flexGrow: 1, maxWidth: "100%" },
});

export default NextCleaning;
