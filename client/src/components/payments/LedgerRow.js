import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatMoney, useFormatter } from "../../hooks/formatter";
import { useVoidEntry } from "../../hooks/ledger";
import { useIsOwner, useOpenScreen } from "../../hooks/sessions";
import { useOpenSheet } from "../../hooks/sheets";
import { useTranslateText } from "../../hooks/translations";
import { colors } from "../../styles/theme";
import { joinDetails } from "../../utils/text";
import PurchaseStatusBadge from "../purchases/PurchaseStatusBadge";
import AppText from "../shared/AppText";
import Avatar from "../shared/Avatar";
import Badge from "../shared/Badge";
import ListRow from "../shared/ListRow";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";
import TrailingColumn from "../shared/TrailingColumn";

const KIND_ICONS = {
  cleaning: "home",
  extra_fee: "plus",
  purchase: "shopping-bag",
  payment: "check",
};

const LedgerRow = ({ entry }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const formatMoney = useFormatMoney();
  const translateText = useTranslateText();
  const isOwner = useIsOwner();
  const openScreen = useOpenScreen();
  const openSheet = useOpenSheet();
  const voidEntry = useVoidEntry();
  const { id, kind, voided, purchaseStatus, amountCents } = entry;
  const isPayment = kind === "payment";
  const isExcluded = voided || purchaseStatus === "rejected";

  const confirmVoid = () =>
    openSheet(ConfirmSheet, {
      title: t(`payments.voidTitles.${kind}`, { amount: formatMoney(amountCents) }),
      message: t("payments.voidMessage"),
      confirmLabel: t("payments.void"),
      successMessage: t("payments.voided"),
      isDestructive: true,
      onConfirm: () => voidEntry(entry),
    });
  const findPressHandler = () => {
    if (kind === "purchase") return () => openScreen("Purchase", { purchaseId: id });
    if (kind === "cleaning")
      return () =>
        openScreen(isOwner ? "CleaningReview" : "CleaningRun", { cleaningId: entry.cleaningId });
    return isOwner && !voided ? confirmVoid : undefined;
  };

  return (
    <ListRow
      leading={
        <Avatar icon={KIND_ICONS[kind]} tone={isPayment && !voided ? "success" : "neutral"} />
      }
      title={t(`payments.kinds.${kind}`)}
      subtitle={joinDetails(
        formatShortDate(entry.date),
        translateText(entry.note) || entry.houseName,
      )}
      subtitleLineCount={3}
      trailing={
        <TrailingColumn>
          <AppText
            variant="strong"
            color={isPayment ? colors.success[700] : undefined}
            style={isExcluded && styles.excluded}
          >
            {formatMoney(isPayment ? -amountCents : amountCents)}
          </AppText>
          {voided && <Badge label={t("payments.voided")} />}
          {purchaseStatus && <PurchaseStatusBadge status={purchaseStatus} />}
        </TrailingColumn>
      }
      onPress={findPressHandler()}
    />
  );
};

const styles = StyleSheet.create({
  excluded: { color: colors.neutral[500], textDecorationLine: "line-through" },
});

export default LedgerRow;
