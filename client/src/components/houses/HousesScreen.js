import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAppContext } from "../../hooks/appContext";
import { useCurrentTime, useFormatter } from "../../hooks/formatter";
import { useHouses } from "../../hooks/houses";
import { useSession } from "../../hooks/sessions";
import PushPrompt from "../notifications/PushPrompt";
import IconButton from "../shared/IconButton";
import QueryList from "../shared/QueryList";
import Screen from "../shared/Screen";
import TabHeader from "../shared/TabHeader";
import HouseCard from "./HouseCard";
import NoHouses from "./NoHouses";
import RiskBanners from "./RiskBanners";

const countTurnoversToday = (houses) =>
  houses.flatMap((house) => house.weekCleanings).filter(({ dayIndex }) => dayIndex === 0).length;

const HousesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const currentTime = useCurrentTime();
  const { sessionStore } = useAppContext();
  const { id: sessionId, isReturningOwner } = useSession();
  const query = useHouses();
  const houses = query.data ?? [];
  const count = countTurnoversToday(houses);
  const addHouse = () => navigation.navigate("AddHouse");

  useEffect(() => {
    if (!isReturningOwner || !query.data) return;
    sessionStore.getState().updateSession(sessionId, { isReturningOwner: false });
    if (query.data.length === 0) navigation.navigate("AddHouse");
  }, [isReturningOwner, query.data, sessionStore, sessionId, navigation]);

  const header = (
    <TabHeader
      overline={formatLongDate(currentTime)}
      title={count > 0 ? t("houses.turnoversToday", { count }) : t("tabs.Houses")}
    >
      {houses.length > 0 && (
        <IconButton isOnDark icon="plus" label={t("houses.add")} onPress={addHouse} />
      )}
      <IconButton
        isOnDark
        icon="settings"
        label={t("tabs.Settings")}
        onPress={() => navigation.navigate("OwnerSettings")}
      />
    </TabHeader>
  );
  const hasRisks = houses.some((house) => house.risks.length > 0);

  return (
    <Screen header={header}>
      {houses.some((house) => house.defaultCleanerId) && <PushPrompt />}
      <QueryList
        query={query}
        skeleton={{ blockHeight: 72 }}
        header={hasRisks ? <RiskBanners houses={houses} /> : null}
        renderItem={(house) => <HouseCard house={house} />}
        empty={<NoHouses onAdd={addHouse} />}
      />
    </Screen>
  );
};

export default HousesScreen;
