import { useState } from "react";
import { useTranslation } from "react-i18next";

import CleaningScreen from "../cleanings/CleaningScreen";
import PurchaseForm from "./PurchaseForm";

const PurchasesScreen = () => {
  const { t } = useTranslation();
  // A new key gives the next purchase an empty form and its own id.
  const [savedCount, setSavedCount] = useState(0);
  return (
    <CleaningScreen title={t("purchases.log")}>
      {(cleaning) => (
        <PurchaseForm
          key={savedCount}
          cleaning={cleaning}
          onSaved={() => setSavedCount(savedCount + 1)}
        />
      )}
    </CleaningScreen>
  );
};

export default PurchasesScreen;
