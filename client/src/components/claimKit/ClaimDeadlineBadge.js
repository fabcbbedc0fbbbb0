import { useTranslation } from "react-i18next";

import { countClaimDaysLeft } from "../../utils/reports";
import Badge from "../shared/Badge";

const ClaimDeadlineBadge = ({ report }) => {
  const { t } = useTranslation();
  const count = countClaimDaysLeft(report);
  return count < 0 ? (
    <Badge icon="clock" label={t("claimKit.deadlinePassed")} />
  ) : (
    <Badge tone="danger" icon="clock" label={t("claimKit.daysLeft", { count })} />
  );
};

export default ClaimDeadlineBadge;
