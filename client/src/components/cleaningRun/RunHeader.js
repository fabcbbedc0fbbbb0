import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useOpenScreen, useSession } from "../../hooks/sessions";
import { hasAfterPhoto, isCleaningDue, isCleaningOpen } from "../../utils/cleanings";
import { joinDetails } from "../../utils/text";
import IconButton from "../shared/IconButton";
import StackHeader from "../shared/StackHeader";

const RunHeader = ({ cleaning }) => {
  const { t } = useTranslation();
  const { formatZonedTime, formatLongDate } = useFormatter();
  const session = useSession();
  const openScreen = useOpenScreen();
  const { areas, sameDay, checkoutAt, nextCheckinAt, timezone } = cleaning;

  const progress = joinDetails(
    sameDay && t("run.guestArrivesAt", { time: formatZonedTime(nextCheckinAt, timezone) }),
    t("run.areaProgress", { doneCount: areas.filter(hasAfterPhoto).length, count: areas.length }),
  );
  return (
    <StackHeader
      title={cleaning.houseName}
      subtitle={
        isCleaningOpen(cleaning) && isCleaningDue(cleaning)
          ? progress
          : formatLongDate(checkoutAt, timezone)
      }
      action={
        <IconButton
          icon="message-circle"
          label={t("messages.message")}
          onPress={() => openScreen("Thread", { cleanerId: session.id })}
        />
      }
    />
  );
};

export default RunHeader;
