import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useRunAction } from "../../hooks/feedback";
import { useFormatter } from "../../hooks/formatter";
import { useEnqueueOperation } from "../../hooks/queue";
import { useOpenScreen } from "../../hooks/sessions";
import { useOpenSheet } from "../../hooks/sheets";
import { playTickHaptic } from "../../services/haptics";
import { isCleaningDue } from "../../utils/cleanings";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";

/** The actions that start a cleaning. They keep their identity, so a tick renders only its area. */
export const useRunActions = (cleaning) => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const openSheet = useOpenSheet();
  const openScreen = useOpenScreen();
  const runAction = useRunAction();
  const enqueueOperation = useEnqueueOperation(cleaning);
  const { id: cleaningId, checkoutDate } = cleaning;
  const isDue = isCleaningDue(cleaning);

  return useMemo(() => {
    const startWork = (action) => {
      if (isDue) return runAction(action);
      return openSheet(ConfirmSheet, {
        title: t("run.earlyTitle"),
        message: t("run.earlyMessage", { date: formatLongDate(checkoutDate) }),
        confirmLabel: t("run.startAnyway"),
        onConfirm: action,
      });
    };
    const enqueueTick = (type, payload) =>
      startWork(() => {
        playTickHaptic();
        return enqueueOperation(type, payload);
      });
    return {
      setTick: (itemId, done) => enqueueTick("tick", { itemId, done }),
      setTodoTick: (todoId, done) => enqueueTick("todoTick", { todoId, done }),
      openCamera: (areaId, phase) =>
        startWork(() => openScreen("Camera", { cleaningId, areaId, phase })),
    };
  }, [
    t,
    formatLongDate,
    openSheet,
    openScreen,
    runAction,
    enqueueOperation,
    cleaningId,
    checkoutDate,
    isDue,
  ]);
};
