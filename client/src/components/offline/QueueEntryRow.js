import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAppContext } from "../../hooks/appContext";
import { useDescribeError } from "../../hooks/feedback";
import { useFormatter } from "../../hooks/formatter";
import { useOpenSheet } from "../../hooks/sheets";
import { isPhotoUpload } from "../../services/offline/operationQueue";
import { colors, spacing } from "../../styles/theme";
import { joinDetails } from "../../utils/text";
import Thumbnail from "../photos/Thumbnail";
import AppText from "../shared/AppText";
import AsyncButton from "../shared/AsyncButton";
import Avatar from "../shared/Avatar";
import Badge from "../shared/Badge";
import Button from "../shared/Button";
import Column from "../shared/Column";
import EqualColumns from "../shared/EqualColumns";
import ListRow from "../shared/ListRow";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";

const TYPE_ICONS = {
  tick: "check-square",
  todoTick: "check-square",
  notes: "edit-3",
  photoRemoval: "trash-2",
  supplyFlag: "package",
  report: "alert-triangle",
  purchase: "shopping-bag",
  finish: "flag",
};
const STATE_TONES = {
  saving: "warning",
  queued: "warning",
  uploading: "primary",
  failed: "danger",
};

const QueueEntryRow = ({ entry }) => {
  const { t } = useTranslation();
  const { queue } = useAppContext();
  const { formatListTime } = useFormatter();
  const describeError = useDescribeError();
  const openSheet = useOpenSheet();
  const { type, state, payload } = entry;

  const confirmDiscard = () =>
    openSheet(ConfirmSheet, {
      title: t("queue.discardTitle"),
      message: t("queue.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
      onConfirm: () => queue.discardEntry(entry),
    });

  return (
    <>
      <ListRow
        leading={
          isPhotoUpload(entry) ? (
            <Thumbnail photo={payload} size={40} />
          ) : (
            <Avatar icon={TYPE_ICONS[type]} tone="neutral" />
          )
        }
        title={t(`queue.types.${type}`)}
        subtitle={joinDetails(entry.houseName, formatListTime(payload.occurredAt))}
        trailing={<Badge tone={STATE_TONES[state]} label={t(`queue.states.${state}`)} />}
      />
      {state === "failed" && (
        <Column gap={spacing.sm} style={styles.failure}>
          <AppText variant="detail" color={colors.danger[700]}>
            {describeError({ code: entry.errorCode })}
          </AppText>
          <EqualColumns>
            <Button
              variant="secondary"
              isCompact
              label={t("common.discard")}
              onPress={confirmDiscard}
            />
            <AsyncButton
              variant="tinted"
              isCompact
              label={t("common.retry")}
              onPress={() => queue.retryEntry(entry)}
            />
          </EqualColumns>
        </Column>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  failure: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

export default memo(QueueEntryRow);
