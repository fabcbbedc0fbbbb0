import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatMoney, useFormatter } from "../../hooks/formatter";
import { useSession } from "../../hooks/sessions";
import { spacing } from "../../styles/theme";
import AppText from "../shared/AppText";
import Avatar from "../shared/Avatar";
import Badge from "../shared/Badge";
import Column from "../shared/Column";
import Icon from "../shared/Icon";
import Row from "../shared/Row";
import Touchable from "../shared/Touchable";

/** A long amount wraps below the name. */
const BalanceHeader = ({
  balance: { cleanerName, lastPaidOn, owedCents, creditCents },
  onPress,
}) => {
  const { t } = useTranslation();
  const { formatInlineDay } = useFormatter();
  const formatMoney = useFormatMoney();
  const { role, profile } = useSession();
  const isOwner = role === "owner";
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.header}>
      <Avatar name={isOwner ? cleanerName : profile.ownerName} />
      <Row isWrapping gap={spacing.xs} style={styles.summary}>
        <Column style={styles.names}>
          <AppText variant="strong">{isOwner ? cleanerName : t("payments.owedToYou")}</AppText>
          <AppText variant="detail">
            {lastPaidOn
              ? t("payments.lastPaid", { date: formatInlineDay(lastPaidOn) })
              : t("payments.neverPaid")}
          </AppText>
        </Column>
        <Column gap={2}>
          <AppText variant="title">{formatMoney(owedCents)}</AppText>
          {creditCents > 0 && (
            <Badge
              tone="success"
              label={t("payments.credit", { amount: formatMoney(creditCents) })}
            />
          )}
        </Column>
      </Row>
      {onPress && <Icon name="chevron-right" style={styles.chevron} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  summary: { flex: 1 },
  names: { flexGrow: 1, maxWidth: "100%" },
  chevron: { marginHorizontal: -6 },
});

export default BalanceHeader;
