import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useOpenSheet } from "../../hooks/sheets";
import { isCleaningOpen } from "../../utils/cleanings";
import AssignCleanerSheet from "../cleanings/AssignCleanerSheet";
import CleaningStats from "../cleanings/CleaningStats";
import CleaningStatusBadge from "../cleanings/CleaningStatusBadge";
import CleaningTimesSheet from "../cleanings/CleaningTimesSheet";
import TurnoverWindow from "../cleanings/TurnoverWindow";
import Avatar from "../shared/Avatar";
import Button from "../shared/Button";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import Divider from "../shared/Divider";
import EqualColumns from "../shared/EqualColumns";

const ReviewSummaryCard = ({ cleaning }) => {
  const { t } = useTranslation();
  const { formatTimeRange, formatZonedTime } = useFormatter();
  const openSheet = useOpenSheet();
  const { cleanerName, status, startedAt, finishedAt, timezone } = cleaning;

  const describeProgress = () => {
    if (finishedAt) return formatTimeRange(startedAt, finishedAt, timezone);
    if (startedAt) return t("review.startedAt", { time: formatZonedTime(startedAt, timezone) });
    return (
      cleanerName &&
      status === "scheduled" &&
      t(`cleanings.confirmations.${cleaning.confirmationStatus}`)
    );
  };

  return (
    <Card>
      <CardHeader
        leading={
          cleanerName ? <Avatar name={cleanerName} /> : <Avatar icon="user-x" tone="warning" />
        }
        title={cleanerName ?? t("cleaners.none")}
        subtitle={describeProgress()}
        trailing={<CleaningStatusBadge status={status} />}
      />
      {isCleaningOpen(cleaning) ? <TurnoverWindow cleaning={cleaning} /> : <Divider />}
      <CleaningStats cleaning={cleaning} />
      {status === "scheduled" && (
        <EqualColumns>
          <Button
            variant="secondary"
            isCompact
            label={t("cleanings.changeTimes")}
            onPress={() => openSheet(CleaningTimesSheet, { cleaning })}
          />
          <Button
            variant={cleanerName ? "tinted" : "primary"}
            isCompact
            label={t(cleanerName ? "cleanings.reassign" : "cleanings.assign")}
            onPress={() => openSheet(AssignCleanerSheet, { cleaning })}
          />
        </EqualColumns>
      )}
    </Card>
  );
};

export default ReviewSummaryCard;
