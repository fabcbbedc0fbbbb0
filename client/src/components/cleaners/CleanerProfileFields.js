import { useTranslation } from "react-i18next";

import { useFormRules } from "../../hooks/forms";
import { LANGUAGE_OPTIONS } from "../settings/settingOptions";
import ChoiceField from "../shared/forms/ChoiceField";
import TextField from "../shared/forms/TextField";
import OptionList from "../shared/OptionList";

const CleanerProfileFields = () => {
  const { t } = useTranslation();
  const rules = useFormRules();
  return (
    <>
      <TextField
        name="displayName"
        rules={rules.name}
        label={t("cleaners.name")}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <ChoiceField
        name="language"
        rules={rules.choice}
        label={t("cleaners.language")}
        control={OptionList}
        options={LANGUAGE_OPTIONS}
      />
    </>
  );
};

export default CleanerProfileFields;
