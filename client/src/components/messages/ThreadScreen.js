import { useTranslation } from "react-i18next";

import { useCleaners } from "../../hooks/cleaners";
import { useThreads } from "../../hooks/messages";
import { useSession } from "../../hooks/sessions";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";
import Conversation from "./Conversation";

const OwnerThread = ({ cleanerId }) => {
  const { t } = useTranslation();
  const thread = useThreads().data?.items.find((candidate) => candidate.cleanerId === cleanerId);
  const cleaner = useCleaners().data?.find(({ id }) => id === cleanerId);
  return (
    <>
      <StackHeader
        title={thread?.cleanerName}
        subtitle={cleaner && t(`messages.readsIn.${cleaner.language}`)}
      />
      <Conversation
        cleanerId={cleanerId}
        recipientName={thread?.cleanerName ?? ""}
        isReadOnly={thread?.archived}
      />
    </>
  );
};

const ThreadScreen = ({
  route: {
    params: { cleanerId },
  },
}) => {
  const { t } = useTranslation();
  const { role, profile } = useSession();
  return (
    <Screen>
      {role === "owner" ? (
        <OwnerThread cleanerId={cleanerId} />
      ) : (
        <>
          <StackHeader
            title={profile.ownerName}
            subtitle={t(`messages.readsIn.${profile.ownerLanguage}`)}
          />
          <Conversation cleanerId={cleanerId} recipientName={profile.ownerName} />
        </>
      )}
    </Screen>
  );
};

export default ThreadScreen;
