import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRunAction } from "../../hooks/feedback";
import { useFormatter } from "../../hooks/formatter";
import { useOpenSheet } from "../../hooks/sheets";
import { useDeleteSupplyFlag, useSetSupplyState } from "../../hooks/supplies";
import { useTranslateText } from "../../hooks/translations";
import { playTickHaptic } from "../../services/haptics";
import { colors, spacing } from "../../styles/theme";
import { getFirstName, joinDetails } from "../../utils/text";
import CheckRow from "../shared/CheckRow";
import IconButton from "../shared/IconButton";
import Row from "../shared/Row";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";

const ShoppingRow = ({ flag: { id, item, state, flaggedByName, createdAt } }) => {
  const { t } = useTranslation();
  const { formatInlineDay } = useFormatter();
  const translateText = useTranslateText();
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const setSupplyState = useSetSupplyState();
  const deleteFlag = useDeleteSupplyFlag();
  const name = translateText(item);
  const isBought = state === "bought";

  const setBought = (isChecked) => {
    playTickHaptic();
    runAction(() => setSupplyState({ id, state: isChecked ? "bought" : "needed" }));
  };
  const confirmDeletion = () =>
    openSheet(ConfirmSheet, {
      title: t("supplies.deleteTitle", { name }),
      message: t("supplies.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      onConfirm: () => deleteFlag(id),
    });

  return (
    <Row gap={0} style={styles.row}>
      <CheckRow
        label={name}
        detail={
          isBought
            ? t("supplies.bought")
            : joinDetails(
                t("supplies.needed"),
                flaggedByName && getFirstName(flaggedByName),
                formatInlineDay(createdAt),
              )
        }
        isChecked={isBought}
        style={styles.item}
        onChange={setBought}
      />
      <IconButton
        icon="trash-2"
        size={18}
        color={colors.neutral[500]}
        label={t("common.removeNamed", { name })}
        onPress={confirmDeletion}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  item: { flex: 1, paddingVertical: spacing.md },
});

export default ShoppingRow;
