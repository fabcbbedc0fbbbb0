import { useTranslation } from "react-i18next";

import { useOpenScreen } from "../../hooks/sessions";
import { useTranslateText } from "../../hooks/translations";
import { getReportTitle } from "../../utils/reports";
import { joinDetails } from "../../utils/text";
import ListRow from "../shared/ListRow";
import RowGroup from "../shared/RowGroup";
import SectionTitle from "../shared/SectionTitle";
import ReportAvatar from "./ReportAvatar";

/** A cleaner's read-only list of reports. A row opens the report's photos. */
const ReportSection = ({ title, reports }) => {
  const { t } = useTranslation();
  const translateText = useTranslateText();
  const openScreen = useOpenScreen();
  return (
    reports.length > 0 && (
      <>
        <SectionTitle title={title} />
        <RowGroup>
          {reports.map((report) => (
            <ListRow
              key={report.id}
              leading={<ReportAvatar report={report} />}
              title={getReportTitle(translateText(report.description))}
              subtitle={joinDetails(
                t(`reports.type.${report.type}`),
                report.area && translateText(report.area),
              )}
              onPress={
                report.photos?.length > 0
                  ? () => openScreen("PhotoViewer", { photos: report.photos })
                  : undefined
              }
            />
          ))}
        </RowGroup>
      </>
    )
  );
};

export default ReportSection;
