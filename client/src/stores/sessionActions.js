/** Signing in and out: the steps that span the session store, the caches and the queue. */
export const createSessionActions = ({
  services,
  publicApi,
  createSessionApi,
  sessionStore,
  preferenceStore,
  draftStore,
  offlineCache,
  queue,
}) => {
  const listSessions = () => sessionStore.getState().sessions;

  const startSession = async (session) => {
    if (listSessions().length === 0)
      preferenceStore.setState({ language: session.profile.language });
    await sessionStore.getState().addSession({ id: session.profile.id, ...session });
  };

  /** A further owner learns the language that the cleaner already uses. */
  const applyPhoneLanguage = (token, cleaner) => {
    const { language } = preferenceStore.getState();
    if (listSessions().length === 0 || cleaner.language === language) return cleaner;
    return createSessionApi(token).cleaners.updateProfile({ language });
  };

  /** The queue and the drafts are kept: they resume when the same cleaner opens a link again. */
  const endSession = async (session, expiredSession) => {
    await sessionStore.getState().removeSession(session.id, expiredSession);
    await offlineCache.eraseSession(session.id);
    await services.imageCache.clearImages();
    if (session.role === "owner") draftStore.setState({ [session.id]: undefined });
  };

  const signOut = async () => {
    for (const session of listSessions()) {
      await endSession(session);
      // Signing out works offline; the server then keeps a session whose token no phone has.
      session.api.accounts.signOut().catch(() => {});
    }
  };

  return {
    endSession,
    signOut,

    startOwnerSession: ({ token, owner }, { isReturningOwner }) =>
      startSession({ role: "owner", profile: owner, token, isReturningOwner }),

    openCleanerLink: async (linkToken) => {
      const linkTokenHash = await services.crypto.computeSha256(
        new TextEncoder().encode(linkToken),
      );
      // A cleaner may open the app through her link every day, also without a signal.
      if (listSessions().some((session) => session.linkTokenHash === linkTokenHash)) return;

      const { token, cleaner } = await publicApi.cleaners.signIn(linkToken);
      if (listSessions()[0]?.role === "owner") await signOut();
      await startSession({
        role: "cleaner",
        profile: await applyPhoneLanguage(token, cleaner),
        token,
        linkTokenHash,
      });
      queue.flushQueue();
    },

    /** Handles a 401. A late response to a token that has since been replaced is ignored. */
    expireSession: async (token) => {
      const session = listSessions().find((candidate) => candidate.token === token);
      if (!session) return;
      await endSession(session, {
        id: session.id,
        role: session.role,
        ownerName: session.profile.ownerName,
      });
    },
  };
};
