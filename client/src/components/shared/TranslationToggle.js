import { useContext } from "react";
import { useTranslation } from "react-i18next";

import { TranslationContext } from "../../hooks/translations";
import Button from "./Button";

/** Switches the screen between translations and originals. Hidden when nothing is translated. */
const TranslationToggle = () => {
  const { t } = useTranslation();
  const { translations, isOriginalShown, setIsOriginalShown } = useContext(TranslationContext);
  return (
    Object.keys(translations).length > 0 && (
      <Button
        variant="plain"
        isCompact
        icon="globe"
        label={t(
          isOriginalShown ? "translation.showTranslation" : "translation.translatedShowOriginal",
        )}
        onPress={() => setIsOriginalShown(!isOriginalShown)}
      />
    )
  );
};

export default TranslationToggle;
