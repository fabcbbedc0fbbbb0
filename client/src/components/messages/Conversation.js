import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/appContext";
import { useMarkThreadRead, useMessages, useOutbox } from "../../hooks/messages";
import { useMarkRead } from "../../hooks/readState";
import { useSession } from "../../hooks/sessions";
import { getFirstName } from "../../utils/text";
import Column from "../shared/Column";
import EmptyState from "../shared/EmptyState";
import QueryBoundary from "../shared/QueryBoundary";
import ScrollContent from "../shared/ScrollContent";
import Composer from "./Composer";
import MessageList from "./MessageList";

const Conversation = ({ cleanerId, recipientName, isReadOnly }) => {
  const { t } = useTranslation();
  const { role } = useSession();
  const { createId } = useServices().crypto;
  const query = useMessages(cleanerId);
  const outbox = useOutbox(cleanerId);
  const markThreadRead = useMarkThreadRead();
  const name = getFirstName(recipientName);

  const sentMessages = query.data?.items ?? [];
  const newestUnread = sentMessages.find(
    (message) => message.senderRole !== role && !message.readAt,
  );
  useMarkRead(newestUnread?.id, () => markThreadRead(cleanerId));

  // A message whose response was lost is in both lists.
  const unsentMessages = outbox.unsentMessages
    .filter(({ id }) => !sentMessages.some((message) => message.id === id))
    .reverse();
  const messages = [...unsentMessages, ...sentMessages];

  return (
    <>
      <Column isFlexible>
        {messages.length > 0 ? (
          <MessageList messages={messages} query={query} outbox={outbox} />
        ) : (
          <QueryBoundary query={query}>
            {() => (
              <ScrollContent>
                <EmptyState
                  icon="message-circle"
                  title={t("messages.emptyTitle")}
                  message={t("messages.emptyMessage", { name })}
                />
              </ScrollContent>
            )}
          </QueryBoundary>
        )}
      </Column>
      {!isReadOnly && (
        <Composer
          cleanerId={cleanerId}
          label={t("messages.composerLabel", { name })}
          onSend={(text) => outbox.sendMessage({ id: createId(), text })}
        />
      )}
    </>
  );
};

export default Conversation;
