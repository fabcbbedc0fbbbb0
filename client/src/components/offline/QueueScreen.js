import { useTranslation } from "react-i18next";

import { useAppContext } from "../../hooks/appContext";
import { useQueueEntries } from "../../hooks/queue";
import AsyncButton from "../shared/AsyncButton";
import EmptyState from "../shared/EmptyState";
import QueryList from "../shared/QueryList";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";
import QueueEntryRow from "./QueueEntryRow";

const isFailed = (entry) => entry.state === "failed";

const QueueScreen = () => {
  const { t } = useTranslation();
  const { queue } = useAppContext();
  const entries = useQueueEntries();
  const pendingEntries = entries.filter((entry) => !isFailed(entry));

  return (
    <Screen
      footer={
        pendingEntries.length > 0 && (
          <AsyncButton icon="upload-cloud" label={t("queue.sendNow")} onPress={queue.flushQueue} />
        )
      }
    >
      <StackHeader
        title={t("queue.title")}
        subtitle={t("queue.entryCount", { count: entries.length })}
      />
      <QueryList
        query={{
          data: [...entries.filter(isFailed), ...pendingEntries],
          refetch: queue.flushQueue,
        }}
        isGrouped
        renderItem={(entry) => <QueueEntryRow entry={entry} />}
        empty={
          <EmptyState
            icon="check"
            tone="success"
            title={t("queue.emptyTitle")}
            message={t("queue.emptyMessage")}
          />
        }
      />
    </Screen>
  );
};

export default QueueScreen;
