import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { useRunAction } from "../../hooks/feedback";
import { useEnqueueOperation } from "../../hooks/queue";
import limits from "../../services/api/generated/limits.json";
import Field from "../shared/forms/Field";
import Input from "../shared/forms/Input";

const SAVE_DELAY_MS = 800;

/** Queues the notes after a pause in typing, and when the cleaner leaves the screen or the app. */
const NotesField = ({ cleaning }) => {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const enqueueOperation = useEnqueueOperation(cleaning);
  // Null until the cleaner types, so that a refetch never replaces her text.
  const [typedNotes, setTypedNotes] = useState(null);

  const saveNotes = useEffectEvent(() => {
    const notes = typedNotes?.trim();
    if (notes !== undefined && notes !== cleaning.notes)
      runAction(() => enqueueOperation("notes", { notes }));
  });
  useEffect(() => {
    const timer = setTimeout(() => saveNotes(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [typedNotes]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => saveNotes());
    return () => {
      subscription.remove();
      saveNotes();
    };
  }, []);

  return (
    <Field label={t("run.notes")}>
      <Input
        label={t("run.notes")}
        placeholder={t("run.notesPlaceholder")}
        value={typedNotes ?? cleaning.notes}
        maxLength={limits.maxTextLength}
        multiline
        onChangeText={setTypedNotes}
      />
    </Field>
  );
};

export default NotesField;
