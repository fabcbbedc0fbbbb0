import CleanerMessagesScreen from "../components/messages/CleanerMessagesScreen";
import EarningsScreen from "../components/payments/EarningsScreen";
import ScheduleScreen from "../components/schedule/ScheduleScreen";
import CleanerSettingsScreen from "../components/settings/CleanerSettingsScreen";
import { useUnreadCounts } from "../hooks/notifications";
import RoleTabs from "./RoleTabs";

const CleanerTabs = () => {
  const tabs = [
    { name: "Schedule", component: ScheduleScreen, icon: "calendar" },
    {
      name: "Messages",
      component: CleanerMessagesScreen,
      icon: "message-circle",
      badgeCount: useUnreadCounts().messages,
    },
    { name: "Earnings", component: EarningsScreen, icon: "dollar-sign" },
    { name: "Settings", component: CleanerSettingsScreen, icon: "settings" },
  ];
  return <RoleTabs tabs={tabs} />;
};

export default CleanerTabs;
