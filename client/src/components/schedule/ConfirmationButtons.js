import { useTranslation } from "react-i18next";

import { useRunAction } from "../../hooks/feedback";
import { useSetConfirmations } from "../../hooks/schedule";
import { useSession } from "../../hooks/sessions";
import { useOpenSheet } from "../../hooks/sheets";
import { getFirstName } from "../../utils/text";
import Button from "../shared/Button";
import EqualColumns from "../shared/EqualColumns";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";

/** Offers each answer that the cleaner has not already given. */
const ConfirmationButtons = ({ cleaning }) => {
  const { t } = useTranslation();
  const { ownerName } = useSession().profile;
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const setConfirmations = useSetConfirmations();
  const isDeclined = cleaning.confirmationStatus === "declined";

  const confirmDecline = () =>
    openSheet(ConfirmSheet, {
      title: t("schedule.declineTitle"),
      message: t("schedule.declineMessage", { name: getFirstName(ownerName) }),
      confirmLabel: t("schedule.decline"),
      isDestructive: true,
      onConfirm: () => setConfirmations([cleaning], "declined"),
    });

  return (
    <EqualColumns>
      {!isDeclined && (
        <Button
          variant="secondary"
          isCompact
          label={t("schedule.decline")}
          onPress={confirmDecline}
        />
      )}
      {cleaning.confirmationStatus !== "confirmed" && (
        <Button
          variant="tinted"
          isCompact
          label={t(isDeclined ? "schedule.confirmAfterDecline" : "schedule.confirm")}
          onPress={() => runAction(() => setConfirmations([cleaning], "confirmed"))}
        />
      )}
    </EqualColumns>
  );
};

export default ConfirmationButtons;
