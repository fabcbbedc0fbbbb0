import { SessionContext, useSessionState } from "../../hooks/sessions";

/** Provides the session `sessionId`, or the first one. Renders nothing once that session has ended. */
const SessionProvider = ({ sessionId, children }) => {
  const session = useSessionState(({ sessions }) =>
    sessionId ? sessions.find(({ id }) => id === sessionId) : sessions[0],
  );
  return session && <SessionContext value={session}>{children}</SessionContext>;
};

export default SessionProvider;
