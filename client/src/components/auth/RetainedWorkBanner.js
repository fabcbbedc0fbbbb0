import { useTranslation } from "react-i18next";

import { useSessionEntryCount } from "../../hooks/queue";
import { useSessionState } from "../../hooks/sessions";
import Banner from "../shared/Banner";

/** Tells a cleaner whose link was revoked that her unsent work is still on the phone. */
const RetainedWorkBanner = () => {
  const { t } = useTranslation();
  const count = useSessionEntryCount(useSessionState((state) => state.expiredSession?.id));
  return count > 0 && <Banner icon="shield" message={t("cleanerEntry.retainedWork", { count })} />;
};

export default RetainedWorkBanner;
