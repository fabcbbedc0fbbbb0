import { getStringAsync } from "expo-clipboard";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRunAction } from "../../../hooks/feedback";
import TextLink from "../TextLink";
import TextField from "./TextField";

/** A URL input with a Paste action. */
const LinkField = ({ name, ...fieldProps }) => {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext();
  const runAction = useRunAction();
  const pasteLink = async () => {
    setValue(name, (await getStringAsync()).trim(), { shouldDirty: true });
    clearErrors(name);
  };
  return (
    <TextField
      name={name}
      action={<TextLink label={t("common.paste")} onPress={() => runAction(pasteLink)} />}
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
};

export default LinkField;
