import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../hooks/formatter";
import { colors, radii, spacing } from "../../styles/theme";
import { joinDetails } from "../../utils/text";
import AppText from "../shared/AppText";
import Row from "../shared/Row";

/** From the checkout to the next check-in. */
const TurnoverWindow = ({ cleaning: { checkoutAt, nextCheckinAt, sameDay, timezone } }) => {
  const { t } = useTranslation();
  const { formatTime, formatZoneLabel, formatInlineDay, formatDuration } = useFormatter();
  const ramp = sameDay ? colors.sameDay : colors.neutral;
  const checkinLabel =
    nextCheckinAt && !sameDay
      ? t("cleanings.guestArrivesOn", { day: formatInlineDay(nextCheckinAt, timezone) })
      : t("cleanings.guestArrives");

  return (
    <View style={[styles.window, { backgroundColor: ramp[50] }]}>
      <Row style={styles.labels}>
        <AppText variant="caption" color={ramp[700]}>
          {joinDetails(t("cleanings.guestLeaves"), formatZoneLabel(checkoutAt, timezone))}
        </AppText>
        <AppText variant="caption" color={ramp[700]} style={styles.checkinLabel}>
          {checkinLabel}
        </AppText>
      </Row>
      <Row gap={spacing.sm}>
        <AppText variant="title" maxFontSizeMultiplier={1}>
          {formatTime(checkoutAt, timezone)}
        </AppText>
        <Row gap={sameDay ? spacing.xs : 0} style={styles.duration}>
          <View style={[styles.line, { backgroundColor: ramp[200] }]} />
          {sameDay && (
            <AppText variant="label" color={ramp[800]} maxFontSizeMultiplier={1}>
              {formatDuration(checkoutAt, nextCheckinAt)}
            </AppText>
          )}
          <View style={[styles.line, { backgroundColor: ramp[200] }]} />
        </Row>
        {nextCheckinAt ? (
          <AppText variant="title" maxFontSizeMultiplier={1}>
            {formatTime(nextCheckinAt, timezone)}
          </AppText>
        ) : (
          <AppText variant="detail">{t("cleanings.notBooked")}</AppText>
        )}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  window: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.control },
  labels: { alignItems: "flex-end" },
  checkinLabel: { flex: 1, textAlign: "right" },
  duration: { flex: 1, justifyContent: "center" },
  line: { flex: 1, height: 2 },
});

export default TurnoverWindow;
