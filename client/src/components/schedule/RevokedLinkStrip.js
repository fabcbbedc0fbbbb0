import { useTranslation } from "react-i18next";

import { useSessionState } from "../../hooks/sessions";
import Strip from "../shared/Strip";

/** One of several owners has revoked the cleaner's link. */
const RevokedLinkStrip = () => {
  const { t } = useTranslation();
  const { expiredSession, dismissExpiredSession } = useSessionState((state) => state);
  return (
    expiredSession && (
      <Strip
        tone="warning"
        icon="link"
        message={t("schedule.linkRevoked", { name: expiredSession.ownerName })}
        onDismiss={dismissExpiredSession}
      />
    )
  );
};

export default RevokedLinkStrip;
