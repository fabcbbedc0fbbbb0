import { useEffect } from "react";

import { useAppContext } from "./appContext";
import { useSessionMutation, useSessionQuery } from "./sessionQueries";
import { useSession, useSessions } from "./sessions";

const getProfileApi = ({ role, api }) => (role === "owner" ? api.accounts : api.cleaners);

/** Copies the server's profile into the session, which is what screens read, offline too. */
export const useProfileSync = () => {
  const { sessionStore, preferenceStore } = useAppContext();
  const session = useSession();
  const { data: profile } = useSessionQuery(["profile"], () => getProfileApi(session).getProfile());

  useEffect(() => {
    if (!profile || profile === session.profile) return;
    if (profile.language !== session.profile.language)
      preferenceStore.setState({ language: profile.language });
    sessionStore.getState().updateSession(session.id, { profile });
  }, [profile, session, sessionStore, preferenceStore]);
};

export const useUpdateOwner = () =>
  useSessionMutation(["owners"], (api, changes) => api.accounts.updateProfile(changes), {
    key: ["profile"],
    updateData: (owner, changes) => ({ ...owner, ...changes }),
  });

/** Returns a function that changes the app's language at once and then tells every session. */
export const useChangeLanguage = () => {
  const { preferenceStore, queryClient } = useAppContext();
  const sessions = useSessions();
  return async (language) => {
    preferenceStore.setState({ language });
    await Promise.all(
      sessions.map((session) => getProfileApi(session).updateProfile({ language })),
    );
    // Notification texts and translations depend on the language.
    await queryClient.invalidateQueries();
  };
};
