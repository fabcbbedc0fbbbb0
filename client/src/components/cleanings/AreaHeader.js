import { useTranslation } from "react-i18next";

import { useTranslateText } from "../../hooks/translations";
import { countDone } from "../../utils/cleanings";
import DisclosureHeader from "../shared/DisclosureHeader";

const AreaHeader = ({ area, ...headerProps }) => {
  const { t } = useTranslation();
  const translateText = useTranslateText();
  const progress = t("common.countOfTotal", {
    doneCount: countDone(area.items),
    total: area.items.length,
  });
  return (
    <DisclosureHeader
      {...headerProps}
      title={translateText(area.name)}
      detail={area.items.length > 0 && progress}
    />
  );
};

export default AreaHeader;
