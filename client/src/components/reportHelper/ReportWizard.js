import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "../../hooks/feedback";
import { useOpenSheet } from "../../hooks/sheets";
import IconButton from "../shared/IconButton";
import DiscardSheet from "../shared/sheets/DiscardSheet";
import StackHeader from "../shared/StackHeader";
import QuestionStep from "./QuestionStep";
import StepDots from "./StepDots";
import SummaryStep from "./SummaryStep";
import { useReportDraft } from "./useReportDraft";

const STEPS = ["type", "areaId", "severity", "guestCaused", "photos", "description"];

const ReportWizard = ({ cleaning }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const report = useReportDraft(cleaning);
  const [stepIndex, setStepIndex] = useState(0);
  // Past the last step comes the summary.
  const step = STEPS[stepIndex];

  // Back returns to the previous question. Closing uses `popTo`, which passes.
  usePreventRemove(stepIndex > 0, ({ data: { action } }) =>
    action.type === "POP_TO" ? navigation.dispatch(action) : setStepIndex(stepIndex - 1),
  );
  const closeWizard = () => navigation.popTo("CleaningRun", {}, { merge: true });

  const sendReport = async (summary) => {
    await report.submitDraft(summary);
    showToast(t("reportHelper.saved"));
    closeWizard();
  };
  const confirmClose = () =>
    openSheet(DiscardSheet, { onDiscard: () => report.discardDraft().then(closeWizard) });

  return (
    <>
      <StackHeader
        title={t("reportHelper.title")}
        subtitle={
          step
            ? t("reportHelper.stepNumber", { number: stepIndex + 1, total: STEPS.length })
            : t("reportHelper.lastStep")
        }
        action={
          <IconButton
            icon="x"
            label={t("common.close")}
            onPress={report.isStarted ? confirmClose : closeWizard}
          />
        }
      />
      {step && (
        <QuestionStep
          key={step}
          step={step}
          cleaning={cleaning}
          report={report}
          onContinue={() => setStepIndex(stepIndex + 1)}
        >
          <StepDots stepCount={STEPS.length} stepIndex={stepIndex} />
        </QuestionStep>
      )}
      {!step && report.isStarted && (
        <SummaryStep cleaning={cleaning} report={report} onSend={sendReport} />
      )}
    </>
  );
};

export default ReportWizard;
