import { useTranslation } from "react-i18next";

import { useBalance, useLedger } from "../../hooks/ledger";
import EmptyState from "../shared/EmptyState";
import QueryBoundary from "../shared/QueryBoundary";
import QueryList from "../shared/QueryList";
import SectionTitle from "../shared/SectionTitle";
import TranslationToggle from "../shared/TranslationToggle";
import BalanceActions from "./BalanceActions";
import BalanceCard from "./BalanceCard";
import LedgerRow from "./LedgerRow";

/** The balance and the entries behind it. Both roles see the same ledger. */
const LedgerList = ({ cleanerId }) => {
  const { t } = useTranslation();
  const balanceQuery = useBalance(cleanerId);
  const balance = balanceQuery.data;
  return (
    <QueryList
      query={useLedger(cleanerId)}
      isGrouped
      header={
        <>
          <QueryBoundary query={balanceQuery} skeleton={{ cardCount: 1 }}>
            {() => <BalanceCard balance={balance} />}
          </QueryBoundary>
          <SectionTitle title={t("payments.history")} />
        </>
      }
      renderItem={(entry) => <LedgerRow entry={entry} />}
      footer={<TranslationToggle />}
      empty={
        <EmptyState
          icon="dollar-sign"
          title={t("payments.ledgerEmptyTitle")}
          message={t("payments.ledgerEmptyMessage")}
        >
          {balance && <BalanceActions balance={balance} />}
        </EmptyState>
      }
    />
  );
};

export default LedgerList;
