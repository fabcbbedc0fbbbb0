import { useTranslation } from "react-i18next";

import { useSession } from "../../hooks/sessions";
import OwnerSwitcher from "../shared/OwnerSwitcher";
import Screen from "../shared/Screen";
import TabHeader from "../shared/TabHeader";
import LedgerList from "./LedgerList";

const OwnLedger = () => <LedgerList cleanerId={useSession().id} />;

const EarningsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen
      header={<TabHeader overline={t("payments.earningsOverline")} title={t("tabs.Earnings")} />}
    >
      <OwnerSwitcher>
        <OwnLedger />
      </OwnerSwitcher>
    </Screen>
  );
};

export default EarningsScreen;
