import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRemoveCleaner } from "../../hooks/cleaners";
import FormSheet from "../shared/sheets/FormSheet";
import CleanerField from "./CleanerField";

const RemoveCleanerSheet = ({ cleaner, onClose }) => {
  const { t } = useTranslation();
  const removeCleaner = useRemoveCleaner();
  const form = useForm({ defaultValues: { id: cleaner.id, successorId: null } });
  return (
    <FormSheet
      title={t("cleaners.removeTitle", { name: cleaner.displayName })}
      message={t("cleaners.removeMessage")}
      form={form}
      submitLabel={t("cleaners.remove")}
      successMessage={t("cleaners.removed")}
      isDestructive
      onSubmit={removeCleaner}
      onClose={onClose}
    >
      <CleanerField name="successorId" label={t("cleaners.successor")} excludedId={cleaner.id} />
    </FormSheet>
  );
};

export default RemoveCleanerSheet;
