import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useOpenSheet } from "../../hooks/sheets";
import { colors } from "../../styles/theme";
import { getFirstName } from "../../utils/text";
import AssignCleanerSheet from "../cleanings/AssignCleanerSheet";
import Banner from "../shared/Banner";
import Button from "../shared/Button";
import EqualColumns from "../shared/EqualColumns";
import TextLink from "../shared/TextLink";

const RiskBanner = ({
  risk: { house, reason, cleaningId, checkoutAt, cleanerId, cleanerName, lastSeenAt },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { formatInlineDay, formatZonedTime, formatDayAndTime } = useFormatter();
  const assignCleaner = () =>
    openSheet(AssignCleanerSheet, { cleaning: { id: cleaningId, cleanerId } });

  const bannerProps = {
    tone: "warning",
    icon: "alert-circle",
    title: t(`risks.reasons.${reason}`, {
      day: formatInlineDay(checkoutAt, house.timezone),
      name: cleanerName && getFirstName(cleanerName),
    }),
  };
  const checkoutText = t("risks.checkout", {
    houseName: house.name,
    time: formatZonedTime(checkoutAt, house.timezone),
  });
  if (reason === "unassigned") {
    return (
      <Banner
        {...bannerProps}
        message={checkoutText}
        action={
          <TextLink
            label={t("cleanings.assign")}
            color={colors.warning[800]}
            onPress={assignCleaner}
          />
        }
      />
    );
  }

  const lastSeenText = lastSeenAt
    ? t("risks.lastOnline", { time: formatDayAndTime(lastSeenAt, house.timezone) })
    : t("risks.neverOnline");
  return (
    <Banner
      {...bannerProps}
      message={reason === "declined" ? checkoutText : `${checkoutText}. ${lastSeenText}`}
    >
      <EqualColumns>
        <Button
          variant="secondary"
          isCompact
          label={t("messages.message")}
          onPress={() => navigation.navigate("Thread", { cleanerId })}
        />
        <Button
          variant="secondary"
          isCompact
          label={t("cleanings.reassign")}
          onPress={assignCleaner}
        />
      </EqualColumns>
    </Banner>
  );
};

export default RiskBanner;
