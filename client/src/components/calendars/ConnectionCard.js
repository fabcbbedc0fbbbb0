import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRemoveConnection, useSyncConnection } from "../../hooks/calendars";
import { useShowToast } from "../../hooks/feedback";
import { useCurrentTime, useFormatter } from "../../hooks/formatter";
import { useOpenSheet } from "../../hooks/sheets";
import { spacing } from "../../styles/theme";
import AsyncButton from "../shared/AsyncButton";
import Avatar from "../shared/Avatar";
import Badge from "../shared/Badge";
import Banner from "../shared/Banner";
import Button from "../shared/Button";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import EqualColumns from "../shared/EqualColumns";
import MenuButton from "../shared/MenuButton";
import Row from "../shared/Row";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";
import MenuSheet from "../shared/sheets/MenuSheet";
import SummaryTable from "../shared/SummaryTable";
import ReplaceFeedSheet from "./ReplaceFeedSheet";

const ConnectionCard = ({ connection }) => {
  const { t } = useTranslation();
  const { formatElapsedTime, formatDayAndTime } = useFormatter();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const syncConnection = useSyncConnection();
  const removeConnection = useRemoveConnection();
  useCurrentTime();
  const { id, kind, providerName, status, lastSyncAt, lastError, retryAt } = connection;
  const hasError = status === "error";

  const describeAdvice = () =>
    retryAt
      ? t("calendars.retryAt", { providerName, time: formatDayAndTime(retryAt) })
      : t(`syncErrors.${lastError}.advice`, { providerName });
  const syncNow = async () => {
    const isError = (await syncConnection(id)).status === "error";
    showToast(t(isError ? "calendars.syncFailed" : "calendars.synced"), { isError });
  };
  const replaceLink = () => openSheet(ReplaceFeedSheet, { connection });
  const confirmRemoval = () =>
    openSheet(ConfirmSheet, {
      title: t("calendars.removeTitle", { providerName }),
      message: t("calendars.removeMessage"),
      confirmLabel: t("calendars.remove"),
      successMessage: t("calendars.removed"),
      isDestructive: true,
      onConfirm: () => removeConnection(id),
    });
  const actions = [
    kind === "ical" && { icon: "link", label: t("calendars.replace"), onPress: replaceLink },
    { icon: "trash-2", label: t("calendars.remove"), isDestructive: true, onPress: confirmRemoval },
  ];

  return (
    <Card>
      <CardHeader
        leading={<Avatar name={providerName} tone={hasError ? "neutral" : "primary"} />}
        title={providerName}
        subtitle={
          lastSyncAt
            ? t(hasError ? "calendars.lastSynced" : "calendars.syncedAt", {
                time: formatElapsedTime(lastSyncAt),
              })
            : t("calendars.neverSynced")
        }
        trailing={
          <Row gap={0} style={styles.trailing}>
            <Badge
              tone={hasError ? "danger" : "success"}
              label={t(`calendars.statuses.${status}`)}
            />
            <MenuButton
              name={providerName}
              onPress={() => openSheet(MenuSheet, { title: providerName, actions })}
            />
          </Row>
        }
      />
      {hasError ? (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t(`syncErrors.${lastError}.title`)}
          message={`${describeAdvice()} ${t("calendars.unchanged")}`}
        />
      ) : (
        <SummaryTable
          rows={[
            [t("calendars.upcomingStays"), connection.reservationCount],
            [t("calendars.blockedDates"), connection.blockCount],
          ]}
        />
      )}
      <EqualColumns>
        <AsyncButton
          variant={hasError ? "secondary" : "tinted"}
          isCompact
          icon="refresh-cw"
          label={t("calendars.syncNow")}
          onPress={syncNow}
        />
        {hasError && kind === "ical" && (
          <Button isCompact label={t("calendars.replace")} onPress={replaceLink} />
        )}
      </EqualColumns>
    </Card>
  );
};

const styles = StyleSheet.create({
  trailing: { marginRight: -spacing.md },
});

export default ConnectionCard;
