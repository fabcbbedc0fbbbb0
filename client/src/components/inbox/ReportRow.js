import { useNavigation } from "@react-navigation/native";

import { useFormatter } from "../../hooks/formatter";
import { useTranslateText } from "../../hooks/translations";
import { getReportTitle } from "../../utils/reports";
import { joinDetails } from "../../utils/text";
import ReportAvatar from "../reports/ReportAvatar";
import ReportStatusBadge from "../reports/ReportStatusBadge";
import { useDescribeArea } from "../reports/useDescribeArea";
import AppText from "../shared/AppText";
import ListRow from "../shared/ListRow";
import TrailingColumn from "../shared/TrailingColumn";

const ReportRow = ({ report }) => {
  const navigation = useNavigation();
  const { formatListTime } = useFormatter();
  const translateText = useTranslateText();
  const describeArea = useDescribeArea();
  return (
    <ListRow
      leading={<ReportAvatar report={report} />}
      title={getReportTitle(translateText(report.description))}
      subtitle={joinDetails(report.houseName, describeArea(report.area))}
      isHighlighted={!report.readAt}
      trailing={
        <TrailingColumn>
          <AppText variant="caption">{formatListTime(report.createdAt)}</AppText>
          <ReportStatusBadge status={report.status} />
        </TrailingColumn>
      }
      onPress={() => navigation.navigate("Report", { reportId: report.id })}
    />
  );
};

export default ReportRow;
