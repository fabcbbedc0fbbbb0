import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSetDefaultCleaner } from "../../hooks/houses";
import { useOpenSheet } from "../../hooks/sheets";
import Button from "../shared/Button";
import SwitchField from "../shared/forms/SwitchField";
import FormSheet from "../shared/sheets/FormSheet";
import AddCleanerSheet from "./AddCleanerSheet";
import CleanerField from "./CleanerField";

const DefaultCleanerSheet = ({ house, onClose }) => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const setDefaultCleaner = useSetDefaultCleaner();
  const form = useForm({
    defaultValues: { cleanerId: house.defaultCleanerId, moveCleanings: true },
  });
  const cleanerId = useWatch({ control: form.control, name: "cleanerId" });
  const isReplacement =
    Boolean(house.defaultCleanerId && cleanerId) && cleanerId !== house.defaultCleanerId;

  const saveChoice = ({ moveCleanings }) =>
    setDefaultCleaner({
      houseId: house.id,
      cleanerId,
      moveCleanings: isReplacement && moveCleanings,
    });
  const addCleaner = () => {
    onClose();
    openSheet(AddCleanerSheet);
  };

  return (
    <FormSheet
      title={t("cleaners.defaultCleaner")}
      message={t("cleaners.defaultMessage")}
      form={form}
      successMessage={t("common.saved")}
      onSubmit={saveChoice}
      onClose={onClose}
    >
      <CleanerField />
      {isReplacement && <SwitchField name="moveCleanings" label={t("cleaners.moveCleanings")} />}
      <Button
        variant="dashed"
        isCompact
        icon="plus"
        label={t("cleaners.add")}
        onPress={addCleaner}
      />
    </FormSheet>
  );
};

export default DefaultCleanerSheet;
