import { createContext, useCallback, useContext } from "react";

import { useSession } from "./sessions";

export const SheetContext = createContext(null);

/** Returns `openSheet(Component, props)`. The sheet also gets `onClose` and the caller's session. */
export const useOpenSheet = () => {
  const pushSheet = useContext(SheetContext);
  const sessionId = useSession()?.id;
  return useCallback(
    (Component, props) => pushSheet({ Component, props, sessionId }),
    [pushSheet, sessionId],
  );
};
