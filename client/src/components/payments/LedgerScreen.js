import { useTranslation } from "react-i18next";

import { useOwnerLabel } from "../../hooks/sessions";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";
import LedgerList from "./LedgerList";

const LedgerScreen = ({
  route: {
    params: { cleanerId },
  },
}) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("payments.ledger")} subtitle={useOwnerLabel()} />
      <LedgerList cleanerId={cleanerId} />
    </Screen>
  );
};

export default LedgerScreen;
