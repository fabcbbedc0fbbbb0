import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useOpenScreen } from "../../hooks/sessions";
import { capitalizeText } from "../../utils/text";
import ReviewDetails from "../cleaningReview/ReviewDetails";
import CleaningStats from "../cleanings/CleaningStats";
import ReportSection from "../reports/ReportSection";
import Button from "../shared/Button";
import Card from "../shared/Card";
import EmptyState from "../shared/EmptyState";
import EqualColumns from "../shared/EqualColumns";
import Footer from "../shared/Footer";
import ScrollContent from "../shared/ScrollContent";
import UploadStatusBanner from "./UploadStatusBanner";

const FinishedCleaning = ({ cleaning }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const { formatDayAndTime } = useFormatter();
  const params = { cleaningId: cleaning.id };
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="check"
          tone="success"
          title={t("run.finishedTitle")}
          message={capitalizeText(formatDayAndTime(cleaning.finishedAt, cleaning.timezone))}
        />
        <UploadStatusBanner cleaningId={cleaning.id} />
        <Card>
          <CleaningStats cleaning={cleaning} />
          <EqualColumns>
            <Button
              variant="secondary"
              isCompact
              icon="alert-triangle"
              label={t("run.problem")}
              onPress={() => openScreen("ReportHelper", params)}
            />
            <Button
              variant="secondary"
              isCompact
              icon="package"
              label={t("run.supplies")}
              onPress={() => openScreen("LowSupplies", params)}
            />
          </EqualColumns>
        </Card>
        <ReportSection title={t("run.yourReports")} reports={cleaning.reports} />
        <ReviewDetails cleaning={cleaning} />
      </ScrollContent>
      <Footer>
        <Button
          label={t("run.backToSchedule")}
          onPress={() => navigation.popTo("CleanerTabs", { screen: "Schedule" })}
        />
      </Footer>
    </>
  );
};

export default FinishedCleaning;
