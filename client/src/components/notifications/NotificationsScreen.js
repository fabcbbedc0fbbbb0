import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useReportError } from "../../hooks/feedback";
import { useMarkNotificationsRead, useNotifications } from "../../hooks/notifications";
import EmptyState from "../shared/EmptyState";
import OwnerSwitcher from "../shared/OwnerSwitcher";
import QueryList from "../shared/QueryList";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";
import NotificationRow from "./NotificationRow";

const NotificationList = () => {
  const { t } = useTranslation();
  const query = useNotifications();
  const markRead = useMarkNotificationsRead();
  const reportError = useReportError();

  // Marked on leaving, so that the new ones stay highlighted while she reads.
  const markListRead = useEffectEvent(() => {
    if (query.data?.items.some((notification) => !notification.readAt))
      markRead().catch(reportError);
  });
  useEffect(() => () => markListRead(), []);

  return (
    <QueryList
      query={query}
      isGrouped
      skeleton={{ cardCount: 5 }}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      empty={
        <EmptyState
          icon="bell"
          title={t("notifications.emptyTitle")}
          message={t("notifications.emptyMessage")}
        />
      }
    />
  );
};

const NotificationsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("notifications.title")} />
      <OwnerSwitcher>
        <NotificationList />
      </OwnerSwitcher>
    </Screen>
  );
};

export default NotificationsScreen;
