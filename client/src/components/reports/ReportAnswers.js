import { useTranslation } from "react-i18next";

import { listReportAnswers } from "../../utils/reports";
import SummaryTable from "../shared/SummaryTable";
import { useDescribeArea } from "./useDescribeArea";

const ReportAnswers = ({ report }) => {
  const { t } = useTranslation();
  const describeArea = useDescribeArea();
  return (
    <SummaryTable rows={listReportAnswers({ ...report, area: describeArea(report.area) }, t)} />
  );
};

export default ReportAnswers;
