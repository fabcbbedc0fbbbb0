import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import CleaningsTab from "../components/houseDetail/CleaningsTab";
import HouseCleanersTab from "../components/houseDetail/HouseCleanersTab";
import HouseDetailHeader from "../components/houseDetail/HouseDetailHeader";
import InstructionsTab from "../components/houseDetail/InstructionsTab";
import Screen from "../components/shared/Screen";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: "Cleanings", component: CleaningsTab },
  { name: "Reminders", component: InstructionsTab, kind: "reminders" },
  { name: "Todos", component: InstructionsTab, kind: "todos" },
  { name: "HouseCleaners", component: HouseCleanersTab },
];

const HouseDetailTabs = ({
  route: {
    params: { houseId },
  },
}) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <HouseDetailHeader houseId={houseId} />
      <Tabs.Navigator
        backBehavior="none"
        tabBar={(barProps) => <TabBar {...barProps} isTop />}
        screenOptions={{ headerShown: false, tabBarPosition: "top" }}
      >
        {TABS.map(({ name, component, kind }) => (
          <Tabs.Screen
            key={name}
            name={name}
            navigationKey={houseId}
            component={component}
            initialParams={{ houseId, kind }}
            options={{ title: t(`houseDetail.tabs.${name}`) }}
          />
        ))}
      </Tabs.Navigator>
    </Screen>
  );
};

export default HouseDetailTabs;
