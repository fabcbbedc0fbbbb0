import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useOverrideTimes } from "../../hooks/cleanings";
import { useFormatter } from "../../hooks/formatter";
import { toLocalTime } from "../../utils/dates";
import EqualColumns from "../shared/EqualColumns";
import TimeField from "../shared/forms/TimeField";
import FormSheet from "../shared/sheets/FormSheet";

const CleaningTimesSheet = ({ cleaning: { id, checkoutAt, nextCheckinAt, timezone }, onClose }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const overrideTimes = useOverrideTimes();
  const defaultValues = {
    checkoutTime: toLocalTime(checkoutAt, timezone),
    checkinTime: nextCheckinAt && toLocalTime(nextCheckinAt, timezone),
  };
  const form = useForm({ defaultValues });

  // An unchanged time is not sent, so that it keeps following the calendar.
  const saveTimes = (values) =>
    overrideTimes({
      id,
      ...Object.fromEntries(
        Object.entries(values).filter(([name, time]) => time !== defaultValues[name]),
      ),
    });

  return (
    <FormSheet
      title={t("cleanings.changeTimes")}
      message={t("cleanings.changeTimesMessage")}
      form={form}
      successMessage={t("common.saved")}
      onSubmit={saveTimes}
      onClose={onClose}
    >
      <EqualColumns>
        <TimeField
          name="checkoutTime"
          label={t("cleanings.checkout")}
          hint={formatShortDate(checkoutAt, timezone)}
        />
        {nextCheckinAt && (
          <TimeField
            name="checkinTime"
            label={t("cleanings.checkin")}
            hint={formatShortDate(nextCheckinAt, timezone)}
          />
        )}
      </EqualColumns>
    </FormSheet>
  );
};

export default CleaningTimesSheet;
