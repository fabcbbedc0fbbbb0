import { useMemo, useState } from "react";

import { TranslationContext } from "../../hooks/translations";

const NO_TRANSLATIONS = {};

const TranslationProvider = ({ translations = NO_TRANSLATIONS, children }) => {
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const value = useMemo(
    () => ({ translations, isOriginalShown, setIsOriginalShown }),
    [translations, isOriginalShown],
  );
  return <TranslationContext value={value}>{children}</TranslationContext>;
};

export default TranslationProvider;
