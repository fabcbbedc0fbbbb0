import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatMoney, useFormatter } from "../../hooks/formatter";
import { useSession } from "../../hooks/sessions";
import AppText from "../shared/AppText";
import Avatar from "../shared/Avatar";
import Badge from "../shared/Badge";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import Icon from "../shared/Icon";
import Row from "../shared/Row";
import SummaryTable from "../shared/SummaryTable";
import TrailingColumn from "../shared/TrailingColumn";
import BalanceActions from "./BalanceActions";

const BalanceCard = ({ balance, onPress }) => {
  const { t } = useTranslation();
  const { formatInlineDay, formatShortDate } = useFormatter();
  const formatMoney = useFormatMoney();
  const { role, profile } = useSession();
  const { lastPaidOn, creditCents, cleaningCount } = balance;
  const name = role === "owner" ? balance.cleanerName : profile.ownerName;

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
      <CardHeader
        leading={<Avatar name={name} />}
        title={role === "owner" ? name : t("payments.owedToYou")}
        subtitle={
          lastPaidOn
            ? t("payments.lastPaid", { date: formatInlineDay(lastPaidOn) })
            : t("payments.neverPaid")
        }
        trailing={
          <TrailingColumn>
            <Row gap={0}>
              <AppText variant="title" maxFontSizeMultiplier={1} style={styles.amount}>
                {formatMoney(balance.owedCents)}
              </AppText>
              {onPress && <Icon name="chevron-right" style={styles.chevron} />}
            </Row>
            {creditCents > 0 && (
              <Badge
                tone="success"
                label={t("payments.credit", { amount: formatMoney(creditCents) })}
              />
            )}
          </TrailingColumn>
        }
        onPress={onPress}
      />
      {breakdown.length > 0 && (
        <SummaryTable rows={breakdown.map(([label, cents]) => [label, formatMoney(cents)])} />
      )}
      <BalanceActions balance={balance} />
    </Card>
  );
};

const styles = StyleSheet.create({
  amount: { fontSize: 22 },
  chevron: { marginRight: -6 },
});

export default BalanceCard;
