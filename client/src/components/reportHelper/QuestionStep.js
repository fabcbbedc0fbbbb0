import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormRules } from "../../hooks/forms";
import { colors, spacing } from "../../styles/theme";
import { findAreaName } from "../../utils/cleanings";
import DraftPhotos from "../camera/DraftPhotos";
import ReportSection from "../reports/ReportSection";
import { useDescribeArea } from "../reports/useDescribeArea";
import AppText from "../shared/AppText";
import Badge from "../shared/Badge";
import Banner from "../shared/Banner";
import Button from "../shared/Button";
import Footer from "../shared/Footer";
import Input from "../shared/forms/Input";
import Row from "../shared/Row";
import ScrollContent from "../shared/ScrollContent";
import AnswerCards from "./AnswerCards";
import LocationAnswer from "./LocationAnswer";
import PreviousPhotos from "./PreviousPhotos";

const QuestionStep = ({ step, cleaning, report, onContinue, children }) => {
  const { t } = useTranslation();
  const rules = useFormRules();
  const describeArea = useDescribeArea();
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { draft, updateDraft } = report;
  const question = t(`reportHelper.questions.${step}`);
  const answerProps = {
    label: question,
    value: draft[step],
    onChange: (value) => updateDraft({ [step]: value }),
  };

  const validateAnswer = () => {
    if (step === "photos") return report.photoIds.length > 0 || t("reportHelper.photoRequired");
    if (step === "description") return rules.text.validate(draft.description);
    return draft[step] !== undefined || t("validation.choice");
  };
  const validationResult = validateAnswer();

  const renderAnswer = () => {
    switch (step) {
      case "areaId":
        return <LocationAnswer {...answerProps} cleaning={cleaning} />;
      case "photos":
        return (
          <DraftPhotos
            cleaning={cleaning}
            subject={report.photoSubject}
            label={t("camera.takePhoto")}
          />
        );
      case "description":
        return (
          <Input
            label={question}
            placeholder={t("reportHelper.descriptionPlaceholder")}
            value={draft.description}
            multiline
            autoFocus
            onChangeText={answerProps.onChange}
          />
        );
      default:
        return <AnswerCards {...answerProps} step={step} />;
    }
  };

  return (
    <>
      <ScrollContent>
        {children}
        <AppText role="heading" aria-level={2} variant="title">
          {question}
        </AppText>
        {step !== "type" && (
          <Row isWrapping gap={spacing.sm}>
            <Badge label={t(`reports.type.${draft.type}`)} />
            {step !== "areaId" && (
              <Badge label={describeArea(findAreaName(cleaning, draft.areaId))} />
            )}
          </Row>
        )}
        {step === "photos" && (
          <AppText color={colors.neutral[600]}>{t("reportHelper.photoHint")}</AppText>
        )}
        {step === "guestCaused" && <PreviousPhotos cleaning={cleaning} areaId={draft.areaId} />}
        {renderAnswer()}
        {step === "type" && (
          <ReportSection
            title={t("reportHelper.alreadyReported")}
            reports={[...cleaning.openReports, ...cleaning.reports]}
          />
        )}
      </ScrollContent>
      <Footer>
        {isErrorShown && validationResult !== true && (
          <Banner role="alert" tone="danger" icon="alert-circle" message={validationResult} />
        )}
        <Button
          label={t("common.continue")}
          onPress={validationResult === true ? onContinue : () => setIsErrorShown(true)}
        />
      </Footer>
    </>
  );
};

export default QuestionStep;
