import { useNavigation } from "@react-navigation/native";
import { createContext, useCallback, useContext } from "react";
import { useStore } from "zustand";

import { useAppContext } from "./appContext";

export const SessionContext = createContext(null);

/** @returns {import("../stores/sessionStore").Session} */
export const useSession = () => useContext(SessionContext);

export const useSessionState = (selector) => useStore(useAppContext().sessionStore, selector);

export const useSessions = () => useSessionState((state) => state.sessions);

export const useIsOwner = () => useSession().role === "owner";

/** The owner's name when the phone works for several owners, otherwise undefined. */
export const useOwnerLabel = () => {
  const { profile } = useSession();
  return useSessions().length > 1 ? profile.ownerName : undefined;
};

/** Returns `openScreen(name, params)`, which opens a screen in the caller's session. */
export const useOpenScreen = () => {
  const navigation = useNavigation();
  const { id: sessionId } = useSession();
  return useCallback(
    (name, params) => navigation.navigate(name, { ...params, sessionId }),
    [navigation, sessionId],
  );
};
