import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatMoney } from "../../hooks/formatter";
import { useOpenScreen, useOwnerLabel } from "../../hooks/sessions";
import { spacing, typography } from "../../styles/theme";
import { needsConfirmation } from "../../utils/cleanings";
import CleaningStatusBadge from "../cleanings/CleaningStatusBadge";
import SameDayBadge from "../cleanings/SameDayBadge";
import TurnoverWindow from "../cleanings/TurnoverWindow";
import AppText from "../shared/AppText";
import Badge from "../shared/Badge";
import Button from "../shared/Button";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import Row from "../shared/Row";
import ConfirmationButtons from "./ConfirmationButtons";
import TodoCountBadge from "./TodoCountBadge";

const ACTION_KEYS = {
  scheduled: "schedule.start",
  in_progress: "schedule.continue",
  finished: "schedule.view",
};

/** A cleaning of today, an overdue one, or one already started. */
const DueCleaningCard = ({ cleaning }) => {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const openScreen = useOpenScreen();
  const ownerLabel = useOwnerLabel();
  const isFinished = cleaning.status === "finished";
  const isDeclined = cleaning.status === "scheduled" && cleaning.confirmationStatus === "declined";

  return (
    <Card>
      <CardHeader
        title={cleaning.houseName}
        titleStyle={typography.heading}
        subtitle={[ownerLabel, cleaning.address].filter(Boolean).join("\n")}
        trailing={
          isFinished ? (
            <CleaningStatusBadge status="finished" />
          ) : (
            cleaning.sameDay && <SameDayBadge />
          )
        }
      />
      {!isFinished && <TurnoverWindow cleaning={cleaning} />}
      {!isFinished && (
        <Row isWrapping gap={spacing.sm}>
          <TodoCountBadge count={cleaning.todoCount} />
          {isDeclined && <Badge tone="danger" icon="x" label={t("schedule.declined")} />}
          <AppText variant="strong" style={styles.fee}>
            {formatMoney(cleaning.feeCents)}
          </AppText>
        </Row>
      )}
      {(needsConfirmation(cleaning) || isDeclined) && <ConfirmationButtons cleaning={cleaning} />}
      <Button
        variant={isFinished ? "secondary" : "primary"}
        isCompact={isFinished}
        label={t(ACTION_KEYS[cleaning.status])}
        onPress={() => openScreen("CleaningRun", { cleaningId: cleaning.id })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  fee: { marginLeft: "auto" },
});

export default memo(DueCleaningCard);
