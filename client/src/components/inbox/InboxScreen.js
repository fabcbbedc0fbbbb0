import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRunAction } from "../../hooks/feedback";
import { INBOX_FILTERS, useInbox } from "../../hooks/inbox";
import { useMarkNotificationsRead, useUnreadCounts } from "../../hooks/notifications";
import ThreadRow from "../messages/ThreadRow";
import NotificationRow from "../notifications/NotificationRow";
import EmptyState from "../shared/EmptyState";
import FilterChips from "../shared/FilterChips";
import IconButton from "../shared/IconButton";
import QueryList from "../shared/QueryList";
import Screen from "../shared/Screen";
import TabHeader from "../shared/TabHeader";
import ReportRow from "./ReportRow";

const InboxScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState("all");
  const unreadCounts = useUnreadCounts();
  const markRead = useMarkNotificationsRead();
  const runAction = useRunAction();
  const filterOptions = Object.keys(INBOX_FILTERS).map((value) => ({
    value,
    label: t(`inbox.filters.${value}`),
  }));

  const renderRow = ({ kind, record }) => {
    if (kind === "report") return <ReportRow report={record} />;
    if (kind === "alert") return <NotificationRow notification={record} />;
    return (
      <ThreadRow
        thread={record}
        name={record.cleanerName}
        onPress={() => navigation.navigate("Thread", { cleanerId: record.cleanerId })}
      />
    );
  };
  const header = (
    <>
      <TabHeader
        overline={t("inbox.unreadCount", { count: unreadCounts.total })}
        title={t("inbox.title")}
      >
        {unreadCounts.notifications > 0 && (
          <IconButton
            isOnDark
            icon="check-circle"
            label={t("inbox.markAlertsRead")}
            onPress={() => runAction(markRead)}
          />
        )}
      </TabHeader>
      <FilterChips
        label={t("inbox.filter")}
        options={filterOptions}
        value={filterName}
        onChange={setFilterName}
      />
    </>
  );

  return (
    <Screen header={header}>
      <QueryList
        key={filterName}
        query={useInbox(filterName)}
        isGrouped
        skeleton={{ cardCount: 5 }}
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="inbox"
            title={t("inbox.emptyTitle")}
            message={t(`inbox.emptyMessages.${filterName}`)}
          />
        }
      />
    </Screen>
  );
};

export default InboxScreen;
