import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRecordId } from "../../hooks/appContext";
import { useFormRules } from "../../hooks/forms";
import { useCreateSupplyFlag } from "../../hooks/supplies";
import { buildHouseOptions } from "../houses/houseOptions";
import SelectField from "../shared/forms/SelectField";
import TextField from "../shared/forms/TextField";
import FormSheet from "../shared/sheets/FormSheet";

const AddSupplySheet = ({ houses, onClose }) => {
  const { t } = useTranslation();
  const rules = useFormRules();
  const createFlag = useCreateSupplyFlag();
  const form = useForm({ defaultValues: { id: useRecordId(), item: "", houseId: houses[0].id } });
  return (
    <FormSheet
      title={t("supplies.add")}
      form={form}
      submitLabel={t("common.add")}
      successMessage={t("supplies.added")}
      onSubmit={createFlag}
      onClose={onClose}
    >
      <TextField name="item" rules={rules.name} label={t("supplies.item")} returnKeyType="done" />
      {houses.length > 1 && (
        <SelectField name="houseId" label={t("common.house")} options={buildHouseOptions(houses)} />
      )}
    </FormSheet>
  );
};

export default AddSupplySheet;
