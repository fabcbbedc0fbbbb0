import { useTranslation } from "react-i18next";

import Badge from "../shared/Badge";

const SameDayBadge = () => {
  const { t } = useTranslation();
  return <Badge tone="sameDay" icon="zap" label={t("cleanings.sameDay")} />;
};

export default SameDayBadge;
