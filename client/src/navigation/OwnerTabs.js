import CleanersScreen from "../components/cleaners/CleanersScreen";
import HousesScreen from "../components/houses/HousesScreen";
import InboxScreen from "../components/inbox/InboxScreen";
import PaymentsScreen from "../components/payments/PaymentsScreen";
import ShoppingScreen from "../components/supplies/ShoppingScreen";
import { useUnreadCounts } from "../hooks/notifications";
import RoleTabs from "./RoleTabs";

const OwnerTabs = () => {
  const tabs = [
    { name: "Houses", component: HousesScreen, icon: "home" },
    { name: "Inbox", component: InboxScreen, icon: "inbox", badgeCount: useUnreadCounts().total },
    { name: "Shopping", component: ShoppingScreen, icon: "shopping-cart" },
    { name: "Payments", component: PaymentsScreen, icon: "dollar-sign" },
    { name: "Cleaners", component: CleanersScreen, icon: "users" },
  ];
  return <RoleTabs tabs={tabs} />;
};

export default OwnerTabs;
