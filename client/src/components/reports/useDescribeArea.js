import { useTranslation } from "react-i18next";

import { useTranslateText } from "../../hooks/translations";

/** Returns a function that names a report's location. A null name is "Somewhere else". */
export const useDescribeArea = () => {
  const { t } = useTranslation();
  const translateText = useTranslateText();
  return (areaName) => (areaName ? translateText(areaName) : t("reports.elsewhere"));
};
