import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAppContext } from "../../hooks/appContext";
import { useFormRules, useFormSubmit } from "../../hooks/forms";
import limits from "../../services/api/generated/limits.json";
import { colors, spacing } from "../../styles/theme";
import AppText from "../shared/AppText";
import Banner from "../shared/Banner";
import Button from "../shared/Button";
import EmailField from "../shared/forms/EmailField";
import PasswordField from "../shared/forms/PasswordField";
import SubmitButton from "../shared/forms/SubmitButton";
import TextField from "../shared/forms/TextField";
import Screen from "../shared/Screen";
import ScrollContent from "../shared/ScrollContent";
import StackHeader from "../shared/StackHeader";

const PasswordResetScreen = ({ route }) => {
  const { t } = useTranslation();
  const { publicApi, sessionActions } = useAppContext();
  const rules = useFormRules();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm({ defaultValues: { email: route.params.email, code: "", newPassword: "" } });

  const requestCode = async ({ email }) => {
    await publicApi.accounts.requestPasswordReset(email);
    setIsCodeSent(true);
  };
  const resetPassword = async (values) => {
    const session = await publicApi.accounts.confirmPasswordReset(values);
    await sessionActions.startOwnerSession(session, { isReturningOwner: true });
  };
  const submission = useFormSubmit(form, isCodeSent ? resetPassword : requestCode);

  return (
    <Screen
      footer={
        <SubmitButton
          submission={submission}
          label={t(isCodeSent ? "passwordReset.submit" : "passwordReset.sendCode")}
        />
      }
    >
      <StackHeader title={t("passwordReset.title")} />
      <FormProvider {...form}>
        <ScrollContent gap={spacing.lg}>
          {isCodeSent ? (
            <>
              <Banner
                icon="mail"
                title={t("passwordReset.checkEmail")}
                message={t("passwordReset.codeSent", { email: form.getValues("email").trim() })}
              />
              <TextField
                name="code"
                nextName="newPassword"
                rules={rules.required}
                label={t("passwordReset.code", limits)}
                inputMode="numeric"
                autoComplete="one-time-code"
              />
              <PasswordField
                name="newPassword"
                label={t("auth.newPassword")}
                isNew
                returnKeyType="go"
                onSubmitEditing={submission.submitForm}
              />
              <Button
                variant="plain"
                label={t("passwordReset.requestAgain")}
                onPress={() => setIsCodeSent(false)}
              />
            </>
          ) : (
            <>
              <AppText color={colors.neutral[600]}>{t("passwordReset.intro")}</AppText>
              <EmailField returnKeyType="send" onSubmitEditing={submission.submitForm} />
            </>
          )}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
};

export default PasswordResetScreen;
