import { useTranslation } from "react-i18next";

import { usePastCleanings } from "../../hooks/cleanings";
import { useFormatter } from "../../hooks/formatter";
import { useSchedule } from "../../hooks/schedule";
import { useSession } from "../../hooks/sessions";
import { upsertById } from "../../utils/collections";
import { countDaysFromToday } from "../../utils/dates";
import OptionSheet from "../shared/sheets/OptionSheet";
import Sheet from "../shared/sheets/Sheet";

const MAX_DAY_DISTANCE = 14;

/** Asks which recent or upcoming cleaning a purchase belongs to. */
const LogPurchaseSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation();
  const { formatDayTitle } = useFormatter();
  const { id: sessionId } = useSession();
  const scheduledCleanings = useSchedule().data ?? [];
  const pastCleanings = usePastCleanings().data?.items ?? [];

  const getDayDistance = ({ checkoutAt, timezone }) =>
    Math.abs(countDaysFromToday(checkoutAt, timezone));
  const options = pastCleanings
    .reduce(upsertById, scheduledCleanings)
    .filter((cleaning) => cleaning.cleanerId === sessionId && cleaning.status !== "cancelled")
    .sort((first, second) => getDayDistance(first) - getDayDistance(second))
    .filter((cleaning, index) => index === 0 || getDayDistance(cleaning) <= MAX_DAY_DISTANCE)
    .map(({ id, houseName, checkoutAt, timezone }) => ({
      value: id,
      label: houseName,
      detail: formatDayTitle(checkoutAt, timezone),
    }));

  if (options.length === 0)
    return (
      <Sheet title={t("purchases.log")} message={t("purchases.noCleaning")} onClose={onClose} />
    );
  return (
    <OptionSheet
      title={t("purchases.whichCleaning")}
      options={options}
      onChange={onSelect}
      onClose={onClose}
    />
  );
};

export default LogPurchaseSheet;
