import { useTranslation } from "react-i18next";

import Badge from "../shared/Badge";

const STATUS_TONES = { pending: "warning", approved: "success", rejected: "danger" };

const PurchaseStatusBadge = ({ status }) => {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`purchases.statuses.${status}`)} />;
};

export default PurchaseStatusBadge;
