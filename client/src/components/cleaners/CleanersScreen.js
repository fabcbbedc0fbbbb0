import { useTranslation } from "react-i18next";

import { useCleaners } from "../../hooks/cleaners";
import { useOpenSheet } from "../../hooks/sheets";
import Button from "../shared/Button";
import EmptyState from "../shared/EmptyState";
import IconButton from "../shared/IconButton";
import QueryList from "../shared/QueryList";
import Screen from "../shared/Screen";
import TabHeader from "../shared/TabHeader";
import AddCleanerSheet from "./AddCleanerSheet";
import CleanerCard from "./CleanerCard";

const CleanersScreen = () => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const query = useCleaners();
  const addCleaner = () => openSheet(AddCleanerSheet);

  const header = (
    <TabHeader overline={t("cleaners.overline")} title={t("tabs.Cleaners")}>
      {query.data?.length > 0 && (
        <IconButton isOnDark icon="plus" label={t("cleaners.add")} onPress={addCleaner} />
      )}
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <QueryList
        query={query}
        skeleton={{ blockHeight: 44 }}
        renderItem={(cleaner) => <CleanerCard cleaner={cleaner} />}
        empty={
          <EmptyState
            icon="users"
            title={t("cleaners.invite")}
            message={t("cleaners.emptyMessage")}
          >
            <Button icon="plus" label={t("cleaners.add")} onPress={addCleaner} />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default CleanersScreen;
