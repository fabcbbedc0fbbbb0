import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useSession } from "../../hooks/sessions";
import AppText from "../shared/AppText";
import Avatar from "../shared/Avatar";
import CountBadge from "../shared/CountBadge";
import ListRow from "../shared/ListRow";
import TrailingColumn from "../shared/TrailingColumn";

const ThreadRow = ({ thread: { lastMessage, unreadCount }, name, onPress }) => {
  const { t } = useTranslation();
  const { formatListTime } = useFormatter();
  const { role } = useSession();

  const describeLastMessage = () => {
    if (!lastMessage) return t("messages.emptyTitle");
    const { senderRole, text, translatedText } = lastMessage;
    return senderRole === role ? t("messages.ownPreview", { text }) : (translatedText ?? text);
  };

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={describeLastMessage()}
      subtitleLineCount={1}
      isHighlighted={unreadCount > 0}
      trailing={
        lastMessage && (
          <TrailingColumn>
            <AppText variant="caption">{formatListTime(lastMessage.createdAt)}</AppText>
            <CountBadge count={unreadCount} />
          </TrailingColumn>
        )
      }
      onPress={onPress}
    />
  );
};

export default ThreadRow;
