import { useTranslation } from "react-i18next";

import { useRunAction } from "../../hooks/feedback";
import { useChangeLanguage } from "../../hooks/profile";
import SegmentedControl from "../shared/SegmentedControl";
import { LANGUAGE_OPTIONS } from "./settingOptions";

const LanguageToggle = (controlProps) => {
  const { t, i18n } = useTranslation();
  const changeLanguage = useChangeLanguage();
  const runAction = useRunAction();
  return (
    <SegmentedControl
      {...controlProps}
      label={t("settings.language")}
      options={LANGUAGE_OPTIONS}
      value={i18n.language}
      onChange={(language) => runAction(() => changeLanguage(language))}
    />
  );
};

export default LanguageToggle;
