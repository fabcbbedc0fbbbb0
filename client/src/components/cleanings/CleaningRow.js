import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useIsOwner } from "../../hooks/sessions";
import { isCleaningOpen } from "../../utils/cleanings";
import { getFirstName, joinDetails } from "../../utils/text";
import DateChip from "../shared/DateChip";
import ListRow from "../shared/ListRow";
import CleaningStatusBadge from "./CleaningStatusBadge";
import SameDayBadge from "./SameDayBadge";

/** Names the cleaner for an owner, and the house for a cleaner. */
const CleaningRow = ({ cleaning, onPress }) => {
  const { t } = useTranslation();
  const { formatShortDate, formatZonedTime } = useFormatter();
  const isOwner = useIsOwner();
  const { checkoutAt, timezone, status, cleanerName } = cleaning;
  const isScheduled = status === "scheduled";
  const isSameDay = cleaning.sameDay && isScheduled;

  const assignment = cleanerName
    ? joinDetails(
        getFirstName(cleanerName),
        isScheduled && t(`cleanings.confirmations.${cleaning.confirmationStatus}`),
      )
    : t("cleaners.none");
  const openTone = isSameDay ? "sameDay" : "primary";
  const scheduledBadge = isSameDay ? <SameDayBadge /> : undefined;

  return (
    <ListRow
      leading={
        <DateChip
          instant={checkoutAt}
          timeZone={timezone}
          tone={isCleaningOpen(cleaning) ? openTone : "neutral"}
        />
      }
      title={joinDetails(
        formatShortDate(checkoutAt, timezone),
        isScheduled && formatZonedTime(checkoutAt, timezone),
      )}
      subtitle={isOwner ? assignment : cleaning.houseName}
      trailing={isScheduled ? scheduledBadge : <CleaningStatusBadge status={status} />}
      onPress={onPress}
    />
  );
};

export default CleaningRow;
