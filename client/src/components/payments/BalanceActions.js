import { useTranslation } from "react-i18next";

import { useIsOwner, useOpenScreen } from "../../hooks/sessions";
import { useOpenSheet } from "../../hooks/sheets";
import LogPurchaseSheet from "../purchases/LogPurchaseSheet";
import Button from "../shared/Button";
import EqualColumns from "../shared/EqualColumns";
import ExtraFeeSheet from "./ExtraFeeSheet";
import PaymentSheet from "./PaymentSheet";

/** What each role can add to a ledger. */
const BalanceActions = ({ balance }) => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const openScreen = useOpenScreen();
  const logPurchase = () =>
    openSheet(LogPurchaseSheet, {
      onSelect: (cleaningId) => openScreen("Purchases", { cleaningId }),
    });

  return useIsOwner() ? (
    <EqualColumns>
      <Button
        variant="secondary"
        isCompact
        label={t("payments.addExtraFee")}
        onPress={() => openSheet(ExtraFeeSheet, { cleaner: balance })}
      />
      <Button
        variant="tinted"
        isCompact
        label={t("payments.markPaid")}
        onPress={() => openSheet(PaymentSheet, { balance })}
      />
    </EqualColumns>
  ) : (
    <Button
      variant="tinted"
      isCompact
      icon="shopping-bag"
      label={t("purchases.log")}
      onPress={logPurchase}
    />
  );
};

export default BalanceActions;
