import { useTranslation } from "react-i18next";

import { useFormatMoney, useFormatter } from "../../hooks/formatter";
import Card from "../shared/Card";
import SummaryTable from "../shared/SummaryTable";
import BalanceActions from "./BalanceActions";
import BalanceHeader from "./BalanceHeader";

const BalanceCard = ({ balance, onPress }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const formatMoney = useFormatMoney();
  const { lastPaidOn, cleaningCount } = balance;

  const breakdown = [
    [
      lastPaidOn &&
        t(balance.carriedOverCents < 0 ? "payments.creditFrom" : "payments.leftFrom", {
          date: formatShortDate(lastPaidOn),
        }),
      balance.carriedOverCents,
    ],
    [t("payments.cleaningCount", { count: cleaningCount }), balance.cleaningCents],
    [t("payments.extraFees"), balance.extraFeeCents],
    [t("payments.reimbursements"), balance.reimbursementCents],
  ].filter(([, cents]) => cents !== 0);

  return (
    <Card>
      <BalanceHeader balance={balance} onPress={onPress} />
      {breakdown.length > 0 && (
        <SummaryTable rows={breakdown.map(([label, cents]) => [label, formatMoney(cents)])} />
      )}
      <BalanceActions balance={balance} />
    </Card>
  );
};

export default BalanceCard;
