import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useTranslateText } from "../../hooks/translations";
import { colors } from "../../styles/theme";
import { getReportTitle } from "../../utils/reports";
import { joinDetails } from "../../utils/text";
import ClaimKitEntry from "../claimKit/ClaimKitEntry";
import Thumbnail from "../photos/Thumbnail";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import ReportAvatar from "./ReportAvatar";
import { useDescribeArea } from "./useDescribeArea";

/** A report inside Cleaning Review. */
const ReportCard = ({ report }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const translateText = useTranslateText();
  const describeArea = useDescribeArea();
  const isDamage = report.type === "damage";
  return (
    <Card style={isDamage && styles.damage}>
      <CardHeader
        leading={
          report.photos.length > 0 ? (
            <Thumbnail photo={report.photos[0]} />
          ) : (
            <ReportAvatar report={report} />
          )
        }
        title={getReportTitle(translateText(report.description))}
        subtitle={joinDetails(
          t(`reports.type.${report.type}`),
          describeArea(report.area),
          report.guestCaused === "yes" && t("reports.byGuests"),
        )}
        onPress={() => navigation.navigate("Report", { reportId: report.id })}
      />
      {isDamage && <ClaimKitEntry report={report} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  damage: { borderColor: colors.danger[200] },
});

export default ReportCard;
