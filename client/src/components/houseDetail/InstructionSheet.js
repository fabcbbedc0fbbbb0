import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRecordId } from "../../hooks/appContext";
import { useFormRules } from "../../hooks/forms";
import {
  useCreateInstruction,
  useDeleteInstruction,
  useUpdateInstruction,
} from "../../hooks/instructions";
import { useOpenSheet } from "../../hooks/sheets";
import Button from "../shared/Button";
import SwitchField from "../shared/forms/SwitchField";
import TextField from "../shared/forms/TextField";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";
import FormSheet from "../shared/sheets/FormSheet";

/** Adds a reminder or a to-do, or edits `instruction`. `toRequest` maps the form's values. */
const InstructionSheet = ({
  kind,
  houseId,
  instruction,
  extraValues,
  toRequest = (values) => values,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const rules = useFormRules();
  const openSheet = useOpenSheet();
  const newId = useRecordId();
  const createInstruction = useCreateInstruction(kind);
  const updateInstruction = useUpdateInstruction(kind);
  const deleteInstruction = useDeleteInstruction(kind);
  const { id = newId, text = "", active = true } = instruction ?? {};
  const form = useForm({ defaultValues: { text, active, ...extraValues } });

  const saveInstruction = (values) =>
    (instruction ? updateInstruction : createInstruction)({ id, houseId, ...toRequest(values) });
  const confirmDeletion = () =>
    openSheet(ConfirmSheet, {
      title: t(`${kind}.deleteTitle`),
      message: t("houseDetail.deleteInstructionMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      onConfirm: () => deleteInstruction(id).then(onClose),
    });

  return (
    <FormSheet
      title={t(instruction ? `${kind}.edit` : `${kind}.add`)}
      form={form}
      successMessage={t("common.saved")}
      onSubmit={saveInstruction}
      onClose={onClose}
    >
      <TextField
        name="text"
        rules={rules.text}
        label={t(`${kind}.text`)}
        placeholder={t(`${kind}.placeholder`)}
        multiline
      />
      {children}
      {instruction && <SwitchField name="active" label={t("houseDetail.showToCleaner")} />}
      {instruction && (
        <Button
          variant="plainDanger"
          isCompact
          icon="trash-2"
          label={t("common.delete")}
          onPress={confirmDeletion}
        />
      )}
    </FormSheet>
  );
};

export default InstructionSheet;
