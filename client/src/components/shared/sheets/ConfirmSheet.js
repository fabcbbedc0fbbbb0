import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSheetSubmit } from "../../../hooks/forms";
import Button from "../Button";
import SubmitButton from "../forms/SubmitButton";
import Sheet from "./Sheet";

/** `message` names the consequence. The sheet closes once `onConfirm` has succeeded. */
const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  successMessage,
  isDestructive,
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation();
  const submission = useSheetSubmit(useForm(), {
    onSubmit: () => onConfirm(),
    onClose,
    successMessage,
  });
  const footer = (
    <>
      <SubmitButton
        submission={submission}
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
      />
      <Button variant="secondary" label={cancelLabel ?? t("common.goBack")} onPress={onClose} />
    </>
  );
  return <Sheet title={title} message={message} footer={footer} onClose={onClose} />;
};

export default ConfirmSheet;
