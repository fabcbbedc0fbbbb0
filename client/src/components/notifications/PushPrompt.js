import { useTranslation } from "react-i18next";

import { useAppContext, usePreference } from "../../hooks/appContext";
import { useRunAction } from "../../hooks/feedback";
import { usePushPermission, useRequestPushPermission } from "../../hooks/push";
import { useSession } from "../../hooks/sessions";
import Strip from "../shared/Strip";

/** Offers notifications once, on a screen where their use is evident. */
const PushPrompt = () => {
  const { t } = useTranslation();
  const { preferenceStore } = useAppContext();
  const { role } = useSession();
  const runAction = useRunAction();
  const requestPermission = useRequestPushPermission();
  const isDismissed = usePreference((state) => state.isPushPromptDismissed);
  if (usePushPermission() !== "undetermined" || isDismissed) return null;

  return (
    <Strip
      tone="primary"
      icon="bell"
      message={t(`notifications.prompt.${role}`)}
      onPress={() => runAction(requestPermission)}
      onDismiss={() => preferenceStore.setState({ isPushPromptDismissed: true })}
    />
  );
};

export default PushPrompt;
