import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCancelCleaning } from "../../hooks/cleanings";
import { useFormatter } from "../../hooks/formatter";
import { useOpenSheet } from "../../hooks/sheets";
import { isCleaningOpen } from "../../utils/cleanings";
import AssignCleanerSheet from "../cleanings/AssignCleanerSheet";
import CleaningTimesSheet from "../cleanings/CleaningTimesSheet";
import MenuButton from "../shared/MenuButton";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";
import MenuSheet from "../shared/sheets/MenuSheet";
import StackHeader from "../shared/StackHeader";

const ReviewHeader = ({ cleaning }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useFormatter();
  const openSheet = useOpenSheet();
  const cancelCleaning = useCancelCleaning();
  const { id, houseName, cleanerId } = cleaning;
  const isOpen = isCleaningOpen(cleaning);

  const confirmCancellation = () =>
    openSheet(ConfirmSheet, {
      title: t("cleanings.cancelTitle"),
      message: t(
        cleaning.status === "in_progress"
          ? "cleanings.cancelStartedMessage"
          : "cleanings.cancelMessage",
      ),
      confirmLabel: t("cleanings.cancel"),
      successMessage: t("cleanings.cancelled"),
      isDestructive: true,
      onConfirm: () => cancelCleaning(id),
    });
  const actions = [
    cleanerId && {
      icon: "message-circle",
      label: t("messages.message"),
      onPress: () => navigation.navigate("Thread", { cleanerId }),
    },
    isOpen && {
      icon: "user-check",
      label: t(cleanerId ? "cleanings.reassign" : "cleanings.assign"),
      onPress: () => openSheet(AssignCleanerSheet, { cleaning }),
    },
    isOpen && {
      icon: "clock",
      label: t("cleanings.changeTimes"),
      onPress: () => openSheet(CleaningTimesSheet, { cleaning }),
    },
    isOpen && {
      icon: "x-circle",
      label: t("cleanings.cancel"),
      isDestructive: true,
      onPress: confirmCancellation,
    },
  ];

  return (
    <StackHeader
      title={houseName}
      subtitle={formatLongDate(cleaning.checkoutAt, cleaning.timezone)}
      action={
        actions.some(Boolean) && (
          <MenuButton
            name={houseName}
            onPress={() => openSheet(MenuSheet, { title: houseName, actions })}
          />
        )
      }
    />
  );
};

export default ReviewHeader;
