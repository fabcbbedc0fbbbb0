import { useTranslation } from "react-i18next";

import { useFormatMoney } from "../../hooks/formatter";
import { useBalances, usePendingPurchases } from "../../hooks/ledger";
import { useOpenSheet } from "../../hooks/sheets";
import AddCleanerSheet from "../cleaners/AddCleanerSheet";
import PendingPurchases from "../purchases/PendingPurchases";
import Button from "../shared/Button";
import EmptyState from "../shared/EmptyState";
import QueryList from "../shared/QueryList";
import Screen from "../shared/Screen";
import SectionTitle from "../shared/SectionTitle";
import TabHeader from "../shared/TabHeader";
import BalanceCard from "./BalanceCard";

const PaymentsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const openSheet = useOpenSheet();
  const query = useBalances();
  const purchasesQuery = usePendingPurchases();
  const owedCents = query.data?.items.reduce((total, balance) => total + balance.owedCents, 0);

  return (
    <Screen
      header={
        query.data ? (
          <TabHeader overline={t("payments.youOwe")} title={formatMoney(owedCents)} />
        ) : (
          <TabHeader title={t("tabs.Payments")} />
        )
      }
    >
      <QueryList
        query={{
          data: query.data,
          error: query.error,
          refetch: () => Promise.all([query.refetch(), purchasesQuery.refetch()]),
        }}
        skeleton={{ cardCount: 2, blockHeight: 140 }}
        header={
          <>
            <PendingPurchases query={purchasesQuery} />
            <SectionTitle title={t("payments.balances")} />
          </>
        }
        renderItem={(balance) => (
          <BalanceCard
            balance={balance}
            onPress={() => navigation.navigate("Ledger", { cleanerId: balance.cleanerId })}
          />
        )}
        empty={
          <EmptyState
            icon="dollar-sign"
            title={t("payments.emptyTitle")}
            message={t("payments.emptyMessage")}
          >
            <Button
              icon="plus"
              label={t("cleaners.add")}
              onPress={() => openSheet(AddCleanerSheet)}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default PaymentsScreen;
