import { useTranslation } from "react-i18next";

import Badge from "../shared/Badge";

const STATUS_BADGES = {
  scheduled: { tone: "neutral" },
  in_progress: { tone: "primary", icon: "loader" },
  finished: { tone: "success", icon: "check" },
  cancelled: { tone: "neutral", icon: "x" },
};

const CleaningStatusBadge = ({ status }) => {
  const { t } = useTranslation();
  return <Badge {...STATUS_BADGES[status]} label={t(`cleanings.statuses.${status}`)} />;
};

export default CleaningStatusBadge;
