import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormRules } from "../../hooks/forms";
import { useUpdateOwner } from "../../hooks/profile";
import { useSession } from "../../hooks/sessions";
import TextField from "../shared/forms/TextField";
import FormSheet from "../shared/sheets/FormSheet";

const OwnerNameSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const rules = useFormRules();
  const updateOwner = useUpdateOwner();
  const form = useForm({ defaultValues: { displayName: useSession().profile.displayName } });
  return (
    <FormSheet
      title={t("settings.changeName")}
      form={form}
      successMessage={t("common.saved")}
      onSubmit={updateOwner}
      onClose={onClose}
    >
      <TextField
        name="displayName"
        rules={rules.name}
        label={t("auth.yourName")}
        hint={t("settings.nameHint")}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
    </FormSheet>
  );
};

export default OwnerNameSheet;
