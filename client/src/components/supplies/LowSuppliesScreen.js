import { useTranslation } from "react-i18next";

import CleaningScreen from "../cleanings/CleaningScreen";
import SupplyGrid from "./SupplyGrid";

const LowSuppliesScreen = () => {
  const { t } = useTranslation();
  return (
    <CleaningScreen title={t("supplies.lowTitle")}>
      {(cleaning) => <SupplyGrid cleaning={cleaning} />}
    </CleaningScreen>
  );
};

export default LowSuppliesScreen;
