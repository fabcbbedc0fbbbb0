import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormRules } from "../../../hooks/forms";
import limits from "../../../services/api/generated/limits.json";
import { colors } from "../../../styles/theme";
import IconButton from "../IconButton";
import TextField from "./TextField";

/** `isNew` applies the length rule and lets the phone suggest a password. */
const PasswordField = ({ isNew, ...fieldProps }) => {
  const { t } = useTranslation();
  const rules = useFormRules();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      rules={isNew ? rules.newPassword : rules.required}
      hint={isNew ? t("auth.passwordHint", limits) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off" : "eye"}
          size={20}
          color={colors.neutral[500]}
          label={t(isVisible ? "auth.hidePassword" : "auth.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;
