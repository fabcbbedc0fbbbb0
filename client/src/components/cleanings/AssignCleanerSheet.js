import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAssignCleaner } from "../../hooks/cleanings";
import { useOpenSheet } from "../../hooks/sheets";
import AddCleanerSheet from "../cleaners/AddCleanerSheet";
import CleanerField from "../cleaners/CleanerField";
import Button from "../shared/Button";
import FormSheet from "../shared/sheets/FormSheet";

const AssignCleanerSheet = ({ cleaning: { id, cleanerId }, onClose }) => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const assignCleaner = useAssignCleaner();
  const form = useForm({ defaultValues: { id, cleanerId } });
  return (
    <FormSheet
      title={t("cleanings.assignTitle")}
      form={form}
      successMessage={t("common.saved")}
      onSubmit={assignCleaner}
      onClose={onClose}
    >
      <CleanerField />
      <Button
        variant="dashed"
        isCompact
        icon="plus"
        label={t("cleaners.add")}
        onPress={() => openSheet(AddCleanerSheet)}
      />
    </FormSheet>
  );
};

export default AssignCleanerSheet;
