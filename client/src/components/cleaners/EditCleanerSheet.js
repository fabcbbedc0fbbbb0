import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateCleaner } from "../../hooks/cleaners";
import FormSheet from "../shared/sheets/FormSheet";
import CleanerProfileFields from "./CleanerProfileFields";

const EditCleanerSheet = ({ cleaner: { id, displayName, language }, onClose }) => {
  const { t } = useTranslation();
  const updateCleaner = useUpdateCleaner();
  const form = useForm({ defaultValues: { id, displayName, language } });
  return (
    <FormSheet
      title={t("cleaners.edit")}
      form={form}
      successMessage={t("common.saved")}
      onSubmit={updateCleaner}
      onClose={onClose}
    >
      <CleanerProfileFields />
    </FormSheet>
  );
};

export default EditCleanerSheet;
