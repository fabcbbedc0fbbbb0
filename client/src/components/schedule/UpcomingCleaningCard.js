import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../hooks/formatter";
import { useOpenScreen, useOwnerLabel } from "../../hooks/sessions";
import { colors, spacing } from "../../styles/theme";
import { needsConfirmation } from "../../utils/cleanings";
import SameDayBadge from "../cleanings/SameDayBadge";
import Badge from "../shared/Badge";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import DateChip from "../shared/DateChip";
import Icon from "../shared/Icon";
import Row from "../shared/Row";
import Touchable from "../shared/Touchable";
import ConfirmationButtons from "./ConfirmationButtons";
import TodoCountBadge from "./TodoCountBadge";

const UpcomingCleaningCard = ({ cleaning }) => {
  const { t } = useTranslation();
  const { formatTime, formatZonedTime, formatTimeRange, formatDayAndTime } = useFormatter();
  const openScreen = useOpenScreen();
  const ownerLabel = useOwnerLabel();
  const { checkoutAt, nextCheckinAt, timezone, sameDay, confirmationStatus, todoCount } = cleaning;
  const isConfirmed = confirmationStatus === "confirmed";
  const isDeclined = confirmationStatus === "declined";
  const hasNewDate = cleaning.dateChanged && needsConfirmation(cleaning);

  const describeWindow = () => {
    if (!nextCheckinAt)
      return t("cleanings.fromTime", { time: formatZonedTime(checkoutAt, timezone) });
    if (sameDay) return formatTimeRange(checkoutAt, nextCheckinAt, timezone);
    return t("schedule.window", {
      start: formatTime(checkoutAt, timezone),
      end: formatDayAndTime(nextCheckinAt, timezone),
    });
  };

  return (
    <Card>
      <Touchable
        onPress={() => openScreen("CleaningRun", { cleaningId: cleaning.id })}
        style={styles.summary}
      >
        <CardHeader
          leading={
            <DateChip
              instant={checkoutAt}
              timeZone={timezone}
              tone={sameDay ? "sameDay" : "primary"}
            />
          }
          title={cleaning.houseName}
          subtitle={[ownerLabel, describeWindow()].filter(Boolean).join("\n")}
          trailing={
            isConfirmed ? (
              <View role="img" aria-label={t("cleanings.confirmations.confirmed")}>
                <Icon name="check-circle" size={22} color={colors.success[700]} />
              </View>
            ) : (
              <Icon name="chevron-right" />
            )
          }
        />
        {(sameDay || hasNewDate || isDeclined || todoCount > 0) && (
          <Row isWrapping gap={6}>
            {sameDay && <SameDayBadge />}
            {hasNewDate && <Badge tone="warning" label={t("schedule.newDate")} />}
            {isDeclined && <Badge tone="danger" icon="x" label={t("schedule.declined")} />}
            <TodoCountBadge count={todoCount} />
          </Row>
        )}
      </Touchable>
      {!isConfirmed && <ConfirmationButtons cleaning={cleaning} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});

export default memo(UpcomingCleaningCard);
