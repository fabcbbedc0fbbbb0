import { useTranslation } from "react-i18next";

import { useFormRules } from "../../../hooks/forms";
import TextField from "./TextField";

const EmailField = (fieldProps) => {
  const { t } = useTranslation();
  const rules = useFormRules();
  return (
    <TextField
      name="email"
      rules={rules.email}
      label={t("auth.email")}
      placeholder={t("auth.emailPlaceholder")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
};

export default EmailField;
