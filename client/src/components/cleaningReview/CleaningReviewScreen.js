import { useTranslation } from "react-i18next";

import { useCleaning } from "../../hooks/cleanings";
import ReportCard from "../reports/ReportCard";
import QueryBoundary from "../shared/QueryBoundary";
import Screen from "../shared/Screen";
import ScrollContent from "../shared/ScrollContent";
import StackHeader from "../shared/StackHeader";
import CleaningSources from "./CleaningSources";
import ReviewBanners from "./ReviewBanners";
import ReviewDetails from "./ReviewDetails";
import ReviewHeader from "./ReviewHeader";
import ReviewSummaryCard from "./ReviewSummaryCard";

const CleaningReviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useCleaning(route.params.cleaningId);
  return (
    <Screen>
      {!query.data && <StackHeader title={t("cleanings.title")} />}
      <QueryBoundary query={query} skeleton={{ blockHeight: 100 }}>
        {(cleaning) => (
          <ScrollContent onRefresh={query.refetch}>
            <ReviewHeader cleaning={cleaning} />
            <ReviewSummaryCard cleaning={cleaning} />
            <ReviewBanners cleaning={cleaning} />
            {cleaning.reports.map((report) => (
              <ReportCard key={report.id} report={report} />
            ))}
            <ReviewDetails cleaning={cleaning} />
            <CleaningSources cleaning={cleaning} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default CleaningReviewScreen;
