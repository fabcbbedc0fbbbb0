import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useReportSummary } from "../../hooks/reports";
import { findAreaName, listSubjectPhotos } from "../../utils/cleanings";
import PhotoGrid from "../photos/PhotoGrid";
import ReportAnswers from "../reports/ReportAnswers";
import AppText from "../shared/AppText";
import AsyncButton from "../shared/AsyncButton";
import Banner from "../shared/Banner";
import Card from "../shared/Card";
import Footer from "../shared/Footer";
import ScrollContent from "../shared/ScrollContent";
import SwitchRow from "../shared/SwitchRow";

/** Her answers, with the AI summary above them if one arrives. Sending never waits for it. */
const SummaryStep = ({ cleaning, report: { draft, photoSubject }, onSend }) => {
  const { t } = useTranslation();
  const { type, severity, guestCaused, description } = draft;
  const answers = {
    type,
    severity,
    guestCaused,
    description,
    area: findAreaName(cleaning, draft.areaId),
  };
  const { data, isPending } = useReportSummary(answers);
  const [isSummaryIncluded, setIsSummaryIncluded] = useState(true);

  return (
    <>
      <ScrollContent>
        <AppText role="heading" aria-level={2} variant="title">
          {t("reportHelper.confirmTitle")}
        </AppText>
        {isPending && (
          <Banner
            icon="loader"
            title={t("reportHelper.summarizing")}
            message={t("reportHelper.summarizingHint")}
          />
        )}
        {data?.summary && (
          <Banner icon="cpu" title={t("reports.aiSummary")} message={data.summary}>
            <SwitchRow
              label={t("reportHelper.includeSummary")}
              value={isSummaryIncluded}
              onChange={setIsSummaryIncluded}
            />
          </Banner>
        )}
        <Card>
          <AppText>{description.trim()}</AppText>
          <ReportAnswers report={answers} />
        </Card>
        <PhotoGrid
          photos={listSubjectPhotos(cleaning, photoSubject)}
          timeZone={cleaning.timezone}
        />
      </ScrollContent>
      <Footer>
        <AsyncButton
          icon="send"
          label={t("reportHelper.send")}
          onPress={() => onSend(isSummaryIncluded ? data?.summary : null)}
        />
      </Footer>
    </>
  );
};

export default SummaryStep;
