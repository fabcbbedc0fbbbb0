import { useTranslation } from "react-i18next";

import Badge from "../shared/Badge";

const STATUS_TONES = { open: "danger", acknowledged: "warning", resolved: "success" };

const ReportStatusBadge = ({ status }) => {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`reports.statuses.${status}`)} />;
};

export default ReportStatusBadge;
