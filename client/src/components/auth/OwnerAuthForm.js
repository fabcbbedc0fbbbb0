import { useNavigation } from "@react-navigation/native";
import { getLocales } from "expo-localization";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAppContext } from "../../hooks/appContext";
import { useFormRules, useFormSubmit } from "../../hooks/forms";
import limits from "../../services/api/generated/limits.json";
import { buildCurrencyOptions } from "../settings/settingOptions";
import EmailField from "../shared/forms/EmailField";
import PasswordField from "../shared/forms/PasswordField";
import SelectField from "../shared/forms/SelectField";
import SubmitButton from "../shared/forms/SubmitButton";
import TextField from "../shared/forms/TextField";
import TextLink from "../shared/TextLink";

const getPhoneCurrency = () => {
  const { currencyCode } = getLocales()[0];
  return limits.currencies.includes(currencyCode) ? currencyCode : "USD";
};

/** Sign-in and sign-up share one form, so switching keeps what was typed. */
const OwnerAuthForm = ({ isSignUp }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { publicApi, sessionActions } = useAppContext();
  const rules = useFormRules();
  const form = useForm({
    defaultValues: { displayName: "", email: "", password: "", currency: getPhoneCurrency() },
  });
  const submission = useFormSubmit(form, async (values) => {
    const session = isSignUp
      ? await publicApi.accounts.signUp({ ...values, language: i18n.language })
      : await publicApi.accounts.signIn(values);
    await sessionActions.startOwnerSession(session, { isReturningOwner: !isSignUp });
  });
  const openPasswordReset = () =>
    navigation.navigate("PasswordReset", { email: form.getValues("email") });

  return (
    <FormProvider {...form}>
      {isSignUp && (
        <TextField
          name="displayName"
          nextName="email"
          rules={rules.name}
          label={t("auth.yourName")}
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      <EmailField nextName="password" />
      <PasswordField
        name="password"
        label={t("auth.password")}
        isNew={isSignUp}
        action={
          !isSignUp && <TextLink label={t("auth.forgotPassword")} onPress={openPasswordReset} />
        }
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      {isSignUp && (
        <SelectField name="currency" label={t("auth.currency")} options={buildCurrencyOptions(t)} />
      )}
      <SubmitButton submission={submission} label={t(isSignUp ? "auth.signUp" : "auth.signIn")} />
    </FormProvider>
  );
};

export default OwnerAuthForm;
