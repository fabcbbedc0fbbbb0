import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRecordId } from "../../hooks/appContext";
import { useCreateCleaning } from "../../hooks/cleanings";
import { getToday } from "../../utils/dates";
import CleanerField from "../cleaners/CleanerField";
import DateField from "../shared/forms/DateField";
import TimeField from "../shared/forms/TimeField";
import FormSheet from "../shared/sheets/FormSheet";

const AddCleaningSheet = ({ house, onClose }) => {
  const { t } = useTranslation();
  const createCleaning = useCreateCleaning();
  const form = useForm({
    defaultValues: {
      id: useRecordId(),
      houseId: house.id,
      date: getToday(house.timezone),
      checkoutTime: house.defaultCheckout,
      cleanerId: house.defaultCleanerId,
    },
  });
  return (
    <FormSheet
      title={t("cleanings.add")}
      form={form}
      successMessage={t("cleanings.added")}
      onSubmit={createCleaning}
      onClose={onClose}
    >
      <DateField name="date" label={t("common.date")} />
      <TimeField name="checkoutTime" label={t("cleanings.startTime")} />
      <CleanerField />
    </FormSheet>
  );
};

export default AddCleaningSheet;
