import { useTranslation } from "react-i18next";

import { usePastCleanings } from "../../hooks/cleanings";
import { useOpenScreen } from "../../hooks/sessions";
import EmptyState from "../shared/EmptyState";
import OwnerSwitcher from "../shared/OwnerSwitcher";
import QueryList from "../shared/QueryList";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";
import CleaningRow from "./CleaningRow";

const PastCleaningList = () => {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <QueryList
      query={usePastCleanings()}
      isGrouped
      renderItem={(cleaning) => (
        <CleaningRow
          cleaning={cleaning}
          onPress={() => openScreen("CleaningRun", { cleaningId: cleaning.id })}
        />
      )}
      empty={
        <EmptyState
          icon="clock"
          title={t("houseDetail.past.emptyTitle")}
          message={t("houseDetail.past.emptyMessage")}
        />
      }
    />
  );
};

const PastCleaningsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("schedule.pastCleanings")} />
      <OwnerSwitcher>
        <PastCleaningList />
      </OwnerSwitcher>
    </Screen>
  );
};

export default PastCleaningsScreen;
