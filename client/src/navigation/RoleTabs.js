import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator();

/** `tabs` are `{name, component, icon, badgeCount}`. */
const RoleTabs = ({ tabs }) => {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={(barProps) => <TabBar {...barProps} />}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component, icon, badgeCount }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`tabs.${name}`), iconName: icon, tabBarBadge: badgeCount }}
        />
      ))}
    </Tabs.Navigator>
  );
};

export default RoleTabs;
