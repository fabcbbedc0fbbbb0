import { useTranslation } from "react-i18next";

import { useMarkRead } from "../../hooks/readState";
import { useReport, useUpdateReport } from "../../hooks/reports";
import QueryBoundary from "../shared/QueryBoundary";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";
import ReportDetails from "./ReportDetails";

const ReportScreen = ({
  route: {
    params: { reportId },
  },
}) => {
  const { t } = useTranslation();
  const query = useReport(reportId);
  const updateReport = useUpdateReport(reportId);
  useMarkRead(query.data?.readAt === null ? reportId : null, () => updateReport({ read: true }));
  return (
    <Screen>
      {!query.data && <StackHeader title={t("queue.types.report")} />}
      <QueryBoundary query={query} skeleton={{ cardCount: 2, blockHeight: 120 }}>
        {(report) => (
          <ReportDetails report={report} onUpdate={updateReport} onRefresh={query.refetch} />
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default ReportScreen;
