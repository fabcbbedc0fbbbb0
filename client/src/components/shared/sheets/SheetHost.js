import { useCallback, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAppContext } from "../../../hooks/appContext";
import { useSessions } from "../../../hooks/sessions";
import { SheetContext } from "../../../hooks/sheets";
import { removeById } from "../../../utils/collections";
import Column from "../Column";
import SessionProvider from "../SessionProvider";

/**
 * Draws the open sheets above `children`. They are views and not native modals, because iOS
 * cannot present one modal while it dismisses another.
 */
const SheetHost = ({ children }) => {
  const { toastStore } = useAppContext();
  const sessions = useSessions();
  const [sheets, setSheets] = useState([]);
  const nextIdRef = useRef(0);

  const pushSheet = useCallback(
    (sheet) => {
      // Both would cover the sheet.
      Keyboard.dismiss();
      toastStore.setState({ toast: null });
      const id = nextIdRef.current++;
      setSheets((openSheets) => [...openSheets, { ...sheet, id }]);
    },
    [toastStore],
  );

  const hasLiveSession = ({ sessionId }) =>
    !sessionId || sessions.some(({ id }) => id === sessionId);
  if (!sheets.every(hasLiveSession)) setSheets(sheets.filter(hasLiveSession));

  // Without `collapsable`, a change of `aria-hidden` would reparent the native views inside.
  return (
    <SheetContext value={pushSheet}>
      <Column isFlexible collapsable={false} aria-hidden={sheets.length > 0}>
        {children}
      </Column>
      {sheets.map(({ id, Component, props, sessionId }, index) => {
        const sheet = (
          <Component
            {...props}
            onClose={() => setSheets((openSheets) => removeById(openSheets, id))}
          />
        );
        return (
          <View
            key={id}
            collapsable={false}
            aria-hidden={index < sheets.length - 1}
            style={StyleSheet.absoluteFill}
          >
            {sessionId ? <SessionProvider sessionId={sessionId}>{sheet}</SessionProvider> : sheet}
          </View>
        );
      })}
    </SheetContext>
  );
};

export default SheetHost;
