import { FlatList, StyleSheet, View } from "react-native";

import { useFormatter } from "../../hooks/formatter";
import { loadNextPage } from "../../hooks/sessionQueries";
import { spacing } from "../../styles/theme";
import { toLocalDate } from "../../utils/dates";
import AppText from "../shared/AppText";
import NextPageIndicator from "../shared/NextPageIndicator";
import MessageBubble from "./MessageBubble";
import UnsentMessage from "./UnsentMessage";

/** `messages` are newest first. Unsent ones have a `sendState` and no `createdAt`. */
const MessageList = ({ messages, query, outbox }) => {
  const { formatDayTitle } = useFormatter();

  const renderMessage = ({ item: message, index }) => {
    if (message.sendState) return <UnsentMessage message={message} outbox={outbox} />;
    const olderMessage = messages[index + 1];
    const startsDay =
      !olderMessage || toLocalDate(olderMessage.createdAt) !== toLocalDate(message.createdAt);
    return (
      <View>
        {startsDay && (
          <AppText variant="caption" isCentered style={styles.day}>
            {formatDayTitle(message.createdAt)}
          </AppText>
        )}
        <MessageBubble message={message} />
      </View>
    );
  };

  return (
    <FlatList
      inverted
      data={messages}
      renderItem={renderMessage}
      ListFooterComponent={query.hasNextPage ? <NextPageIndicator query={query} /> : null}
      onEndReached={() => loadNextPage(query)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  day: { paddingVertical: spacing.sm },
});

export default MessageList;
