import { useTranslation } from "react-i18next";

import { useCalendarConnections } from "../../hooks/calendars";
import { useHouseCard } from "../../hooks/houses";
import { useOpenSheet } from "../../hooks/sheets";
import ChooseCleanerButton from "../cleaners/ChooseCleanerButton";
import Button from "../shared/Button";
import EmptyState from "../shared/EmptyState";
import QueryList from "../shared/QueryList";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";
import AddCalendarSheet from "./AddCalendarSheet";
import ConnectionCard from "./ConnectionCard";

const CalendarsScreen = ({
  navigation,
  route: {
    params: { houseId },
  },
}) => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const house = useHouseCard(houseId);
  const query = useCalendarConnections(houseId);
  const addCalendar = () => openSheet(AddCalendarSheet, { houseId });

  const renderNextStep = () =>
    house.defaultCleanerId ? (
      <Button
        variant="secondary"
        label={t("calendars.seeCleanings")}
        onPress={() => navigation.popTo("HouseDetail", { houseId })}
      />
    ) : (
      <ChooseCleanerButton house={house} />
    );

  return (
    <Screen footer={house && query.data?.length > 0 && renderNextStep()}>
      <StackHeader title={t("calendars.title")} subtitle={house?.name} />
      <QueryList
        query={query}
        skeleton={{ cardCount: 2, blockHeight: 110 }}
        renderItem={(connection) => <ConnectionCard connection={connection} />}
        footer={
          <Button variant="dashed" icon="plus" label={t("calendars.add")} onPress={addCalendar} />
        }
        empty={
          <EmptyState
            icon="calendar"
            title={t("calendars.emptyTitle")}
            message={t("calendars.emptyMessage")}
          >
            <Button icon="plus" label={t("calendars.add")} onPress={addCalendar} />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default CalendarsScreen;
