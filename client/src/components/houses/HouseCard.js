import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import AppText from "../shared/AppText";
import Badge from "../shared/Badge";
import Card from "../shared/Card";
import Row from "../shared/Row";
import Touchable from "../shared/Touchable";
import NextCleaning from "./NextCleaning";
import SetupAction from "./SetupAction";
import WeekStrip from "./WeekStrip";

const STATE_BADGES = {
  occupied: { tone: "neutral" },
  needs_cleaning: { tone: "warning", icon: "clock" },
  cleaning_now: { tone: "primary", icon: "loader" },
  ready: { tone: "success", icon: "check" },
};

const HouseCard = ({ house }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <Touchable
        onPress={() => navigation.navigate("HouseDetail", { houseId: house.id })}
        style={styles.content}
      >
        <Row isWrapping gap={spacing.sm}>
          <AppText variant="heading" style={styles.name}>
            {house.name}
          </AppText>
          <Row gap={6}>
            {house.openReportCount > 0 && (
              <Badge
                tone="danger"
                icon="tool"
                label={t("houses.issueCount", { count: house.openReportCount })}
              />
            )}
            <Badge {...STATE_BADGES[house.state]} label={t(`houses.states.${house.state}`)} />
          </Row>
        </Row>
        {house.nextCleaning ? (
          <NextCleaning cleaning={house.nextCleaning} timeZone={house.timezone} />
        ) : (
          <AppText variant="detail">{t("schedule.emptyTitle")}</AppText>
        )}
        {(house.nextCleaning || house.connectionCount > 0) && <WeekStrip house={house} />}
      </Touchable>
      <SetupAction house={house} isCompact variant="tinted" style={styles.action} />
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  name: { flexGrow: 1, maxWidth: "100%" },
  action: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});

export default memo(HouseCard);
