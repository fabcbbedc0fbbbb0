import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useRunAction } from "../../hooks/feedback";
import { useFormatter } from "../../hooks/formatter";
import { useOpenSheet } from "../../hooks/sheets";
import { useTranslateText } from "../../hooks/translations";
import { capitalizeText } from "../../utils/text";
import ClaimKitEntry from "../claimKit/ClaimKitEntry";
import ExpectedPhotosBanner from "../photos/ExpectedPhotosBanner";
import PhotoGrid from "../photos/PhotoGrid";
import AppText from "../shared/AppText";
import Avatar from "../shared/Avatar";
import Banner from "../shared/Banner";
import Button from "../shared/Button";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import EqualColumns from "../shared/EqualColumns";
import Footer from "../shared/Footer";
import MenuButton from "../shared/MenuButton";
import ScrollContent from "../shared/ScrollContent";
import MenuSheet from "../shared/sheets/MenuSheet";
import StackHeader from "../shared/StackHeader";
import TranslationToggle from "../shared/TranslationToggle";
import ReportAnswers from "./ReportAnswers";
import ReportStatusBadge from "./ReportStatusBadge";

const ReportDetails = ({ report, onUpdate, onRefresh }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatter();
  const translateText = useTranslateText();
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const { type, status, cleanerName, timezone } = report;
  const title = t(`reports.titles.${type}`);
  const otherType = type === "damage" ? "repair" : "damage";
  const setStatus = (newStatus) => runAction(() => onUpdate({ status: newStatus }));

  const actions = [
    {
      icon: "clipboard",
      label: t("reports.openCleaning"),
      onPress: () => navigation.navigate("CleaningReview", { cleaningId: report.cleaningId }),
    },
    {
      icon: "message-circle",
      label: t("messages.message"),
      onPress: () => navigation.navigate("Thread", { cleanerId: report.cleanerId }),
    },
    {
      icon: "repeat",
      label: t(`reports.changeTo.${otherType}`),
      onPress: () => onUpdate({ type: otherType }),
    },
  ];

  return (
    <>
      <StackHeader
        title={title}
        subtitle={report.houseName}
        action={
          <MenuButton name={title} onPress={() => openSheet(MenuSheet, { title, actions })} />
        }
      />
      <ScrollContent onRefresh={onRefresh}>
        <Card>
          <CardHeader
            leading={<Avatar name={cleanerName} />}
            title={cleanerName}
            subtitle={capitalizeText(formatDayAndTime(report.createdAt, timezone))}
            trailing={<ReportStatusBadge status={status} />}
          />
          <AppText selectable>{translateText(report.description)}</AppText>
          <ReportAnswers report={report} />
          {type === "damage" && <ClaimKitEntry report={report} />}
        </Card>
        {report.summary && (
          <Banner
            icon="cpu"
            title={t("reports.aiSummary")}
            message={translateText(report.summary)}
          />
        )}
        <TranslationToggle />
        <ExpectedPhotosBanner photos={report.photos} />
        <PhotoGrid photos={report.photos} timeZone={timezone} />
      </ScrollContent>
      <Footer>
        <EqualColumns>
          {status === "open" && (
            <Button
              variant="secondary"
              label={t("reports.acknowledge")}
              onPress={() => setStatus("acknowledged")}
            />
          )}
          {status === "resolved" ? (
            <Button
              variant="secondary"
              label={t("reports.reopen")}
              onPress={() => setStatus("open")}
            />
          ) : (
            <Button label={t("reports.resolve")} onPress={() => setStatus("resolved")} />
          )}
        </EqualColumns>
      </Footer>
    </>
  );
};

export default ReportDetails;
