import PasswordResetScreen from "../components/auth/PasswordResetScreen";
import WelcomeScreen from "../components/auth/WelcomeScreen";
import CalendarsScreen from "../components/calendars/CalendarsScreen";
import CameraScreen from "../components/camera/CameraScreen";
import ClaimKitScreen from "../components/claimKit/ClaimKitScreen";
import CleaningReviewScreen from "../components/cleaningReview/CleaningReviewScreen";
import CleaningRunScreen from "../components/cleaningRun/CleaningRunScreen";
import PastCleaningsScreen from "../components/cleanings/PastCleaningsScreen";
import AddHouseScreen from "../components/houseForm/AddHouseScreen";
import EditHouseScreen from "../components/houseForm/EditHouseScreen";
import ThreadScreen from "../components/messages/ThreadScreen";
import NotificationsScreen from "../components/notifications/NotificationsScreen";
import QueueScreen from "../components/offline/QueueScreen";
import LedgerScreen from "../components/payments/LedgerScreen";
import PhotoViewerScreen from "../components/photos/PhotoViewerScreen";
import PurchaseScreen from "../components/purchases/PurchaseScreen";
import PurchasesScreen from "../components/purchases/PurchasesScreen";
import ReportHelperScreen from "../components/reportHelper/ReportHelperScreen";
import ReportScreen from "../components/reports/ReportScreen";
import OwnerSettingsScreen from "../components/settings/OwnerSettingsScreen";
import LowSuppliesScreen from "../components/supplies/LowSuppliesScreen";
import CleanerTabs from "./CleanerTabs";
import HouseDetailTabs from "./HouseDetailTabs";
import OwnerTabs from "./OwnerTabs";

const SIGNED_IN_SCREENS = {
  Ledger: LedgerScreen,
  PhotoViewer: PhotoViewerScreen,
  Purchase: PurchaseScreen,
  Thread: ThreadScreen,
};

/** The stack's screens for each role. The first is the role's home. */
export const SCREENS_BY_ROLE = {
  anonymous: { Welcome: WelcomeScreen, PasswordReset: PasswordResetScreen },
  owner: {
    OwnerTabs,
    AddHouse: AddHouseScreen,
    Calendars: CalendarsScreen,
    ClaimKit: ClaimKitScreen,
    CleaningReview: CleaningReviewScreen,
    EditHouse: EditHouseScreen,
    HouseDetail: HouseDetailTabs,
    OwnerSettings: OwnerSettingsScreen,
    Report: ReportScreen,
    ...SIGNED_IN_SCREENS,
  },
  cleaner: {
    CleanerTabs,
    Camera: CameraScreen,
    CleaningRun: CleaningRunScreen,
    LowSupplies: LowSuppliesScreen,
    Notifications: NotificationsScreen,
    PastCleanings: PastCleaningsScreen,
    Purchases: PurchasesScreen,
    Queue: QueueScreen,
    ReportHelper: ReportHelperScreen,
    ...SIGNED_IN_SCREENS,
  },
};

export const SCREENS_WITHOUT_HEADER = [
  "Welcome",
  "OwnerTabs",
  "CleanerTabs",
  "Camera",
  "PhotoViewer",
];
