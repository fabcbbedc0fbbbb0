import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useThreadsPerSession } from "../../hooks/messages";
import { useUnreadCounts } from "../../hooks/notifications";
import { useSession, useSessions } from "../../hooks/sessions";
import QueryList from "../shared/QueryList";
import Screen from "../shared/Screen";
import TabHeader from "../shared/TabHeader";
import Conversation from "./Conversation";
import ThreadRow from "./ThreadRow";

const OwnerThreadList = () => {
  const navigation = useNavigation();
  return (
    <QueryList
      query={useThreadsPerSession()}
      isGrouped
      getItems={(results) =>
        results.map(({ session, data }) => ({
          id: session.id,
          name: session.profile.ownerName,
          thread: data.items[0],
        }))
      }
      renderItem={({ id, name, thread }) => (
        <ThreadRow
          thread={thread}
          name={name}
          onPress={() => navigation.navigate("Thread", { sessionId: id, cleanerId: id })}
        />
      )}
    />
  );
};

/** With one owner the tab is the conversation itself. With several it lists them. */
const CleanerMessagesScreen = () => {
  const { t } = useTranslation();
  const { id, profile } = useSession();
  const count = useUnreadCounts().messages;

  return useSessions().length > 1 ? (
    <Screen
      header={<TabHeader overline={t("inbox.unreadCount", { count })} title={t("tabs.Messages")} />}
    >
      <OwnerThreadList />
    </Screen>
  ) : (
    <Screen
      header={
        <TabHeader
          overline={t(`messages.readsIn.${profile.ownerLanguage}`)}
          title={profile.ownerName}
        />
      }
    >
      <Conversation cleanerId={id} recipientName={profile.ownerName} />
    </Screen>
  );
};

export default CleanerMessagesScreen;
