import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSession } from "../../hooks/sessions";
import PasswordField from "../shared/forms/PasswordField";
import FormSheet from "../shared/sheets/FormSheet";

const ChangePasswordSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useForm({ defaultValues: { currentPassword: "", newPassword: "" } });
  return (
    <FormSheet
      title={t("settings.changePassword")}
      form={form}
      successMessage={t("settings.passwordChanged")}
      onSubmit={api.accounts.changePassword}
      onClose={onClose}
    >
      <PasswordField
        name="currentPassword"
        nextName="newPassword"
        label={t("settings.currentPassword")}
      />
      <PasswordField name="newPassword" label={t("auth.newPassword")} isNew returnKeyType="done" />
    </FormSheet>
  );
};

export default ChangePasswordSheet;
