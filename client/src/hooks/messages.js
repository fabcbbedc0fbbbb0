import { useMutation, useMutationState, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { invalidateResources } from "../services/queryClient";
import { removeById, upsertById } from "../utils/collections";
import { useDraft } from "./drafts";
import {
  usePagedQuery,
  useQueryPerSession,
  useSessionMutation,
  useSessionQuery,
} from "./sessionQueries";
import { useSession } from "./sessions";

const fetchThreads = (api) => api.messages.listThreads();

export const useThreads = () => useSessionQuery(["threads"], fetchThreads);

export const useThreadsPerSession = () => useQueryPerSession(["threads"], fetchThreads);

export const useMessages = (cleanerId) =>
  usePagedQuery(["messages", cleanerId], (api, cursor) =>
    api.messages.listMessages(cleanerId, cursor),
  );

export const useMarkThreadRead = () =>
  useSessionMutation(["messages", "notifications"], (api, cleanerId) =>
    api.messages.markThreadRead(cleanerId),
  );

const prependMessage = (data, message) => {
  const [firstPage, ...otherPages] = data.pages;
  const items = [message, ...removeById(firstPage.items, message.id)];
  return { ...data, pages: [{ ...firstPage, items }, ...otherPages] };
};

/** A message stays in the outbox, across restarts, until the server has it or it is discarded. */
export const useOutbox = (cleanerId) => {
  const { id: sessionId, api } = useSession();
  const queryClient = useQueryClient();
  const [unsentMessages = [], setUnsentMessages] = useDraft(`outbox:${cleanerId}`);
  const discardMessage = ({ id }) => setUnsentMessages((messages = []) => removeById(messages, id));

  // A message whose response was lost is acknowledged by a refetch of the thread.
  const sentMessages = useMessages(cleanerId).data?.items ?? [];
  useEffect(() => {
    unsentMessages
      .filter(({ id }) => sentMessages.some((message) => message.id === id))
      .forEach(discardMessage);
  });

  const mutationKey = [sessionId, "sendMessage", cleanerId];
  const { mutate: sendMessage } = useMutation({
    mutationKey,
    // Mutations of one scope run in order.
    scope: { id: cleanerId },
    mutationFn: (message) => api.messages.sendMessage(cleanerId, message),
    onMutate: ({ id, text }) =>
      setUnsentMessages((messages = []) => upsertById(messages, { id, text })),
    onSuccess: (message) => {
      queryClient.setQueryData(
        [sessionId, "messages", cleanerId],
        (data) => data && prependMessage(data, message),
      );
      discardMessage(message);
      invalidateResources(queryClient, sessionId, ["messages"]);
    },
  });
  const sendingIds = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: ({ state }) => state.variables.id,
  });

  return {
    unsentMessages: unsentMessages.map((message) => ({
      ...message,
      sendState: sendingIds.includes(message.id) ? "sending" : "failed",
    })),
    sendMessage,
    discardMessage,
  };
};
