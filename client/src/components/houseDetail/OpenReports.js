import { useTranslation } from "react-i18next";

import { useReports } from "../../hooks/reports";
import ReportRow from "../inbox/ReportRow";
import QueryBoundary from "../shared/QueryBoundary";
import RowGroup from "../shared/RowGroup";
import SectionTitle from "../shared/SectionTitle";

/** The house's unresolved reports, which its card counts as issues. */
const OpenReports = ({ houseId }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t("houseDetail.openReports")} />
      <QueryBoundary query={useReports(houseId)} skeleton={{ cardCount: 1 }}>
        {({ items }) => (
          <RowGroup>
            {items
              .filter(({ status }) => status !== "resolved")
              .map((report) => (
                <ReportRow key={report.id} report={report} />
              ))}
          </RowGroup>
        )}
      </QueryBoundary>
      <SectionTitle title={t("houseDetail.tabs.Cleanings")} />
    </>
  );
};

export default OpenReports;
