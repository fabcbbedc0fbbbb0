import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSheetSubmit } from "../../../hooks/forms";
import { useOpenSheet } from "../../../hooks/sheets";
import SubmitButton from "../forms/SubmitButton";
import DiscardSheet from "./DiscardSheet";
import Sheet from "./Sheet";

/** A short form. It closes after `onSubmit(values)` succeeds, and asks before it discards edits. */
const FormSheet = ({
  form,
  submitLabel,
  isDestructive,
  successMessage,
  onSubmit,
  onClose,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { isDirty } = form.formState;
  const submission = useSheetSubmit(form, { onSubmit, onClose, successMessage });

  return (
    <FormProvider {...form}>
      <Sheet
        {...sheetProps}
        footer={
          <SubmitButton
            submission={submission}
            label={submitLabel ?? t("common.save")}
            variant={isDestructive ? "danger" : "primary"}
          />
        }
        onClose={isDirty ? () => openSheet(DiscardSheet, { onDiscard: onClose }) : onClose}
      />
    </FormProvider>
  );
};

export default FormSheet;
