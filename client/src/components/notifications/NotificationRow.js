import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useReportError } from "../../hooks/feedback";
import { useFormatter } from "../../hooks/formatter";
import { useMarkNotificationsRead } from "../../hooks/notifications";
import { useSession } from "../../hooks/sessions";
import { colors, radii } from "../../styles/theme";
import { findNotificationRoute } from "../../utils/notificationRoutes";
import AppText from "../shared/AppText";
import Avatar from "../shared/Avatar";
import ListRow from "../shared/ListRow";

const EVENT_AVATARS = {
  booked: { icon: "calendar", tone: "primary" },
  moved: { icon: "clock", tone: "warning" },
  cancelled: { icon: "x-circle", tone: "danger" },
  reminder: { icon: "bell", tone: "primary" },
  same_day: { icon: "zap", tone: "sameDay" },
  payment: { icon: "dollar-sign", tone: "success" },
  purchase_reviewed: { icon: "shopping-bag", tone: "neutral" },
  message: { icon: "message-circle", tone: "primary" },
  finished: { icon: "check", tone: "success" },
  attention: { icon: "alert-circle", tone: "warning" },
};

const NotificationRow = ({ notification }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { formatListTime } = useFormatter();
  const markRead = useMarkNotificationsRead();
  const reportError = useReportError();
  const isUnread = !notification.readAt;

  const openSubject = () => {
    if (isUnread) markRead([notification.id]).catch(reportError);
    navigation.navigate(...findNotificationRoute(session, notification));
  };

  return (
    <ListRow
      leading={<Avatar {...EVENT_AVATARS[notification.event]} />}
      title={notification.title}
      subtitle={notification.body}
      subtitleLineCount={6}
      isHighlighted={isUnread}
      trailing={false}
      titleTrailing={
        <>
          <AppText variant="caption">{formatListTime(notification.createdAt)}</AppText>
          {isUnread && (
            <View role="img" aria-label={t("notifications.unread")} style={styles.dot} />
          )}
        </>
      }
      onPress={openSubject}
    />
  );
};

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.danger[600] },
});

export default NotificationRow;
