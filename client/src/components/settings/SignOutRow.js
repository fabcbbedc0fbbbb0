import { useTranslation } from "react-i18next";

import { useAppContext } from "../../hooks/appContext";
import { useQueueEntries } from "../../hooks/queue";
import { useSession } from "../../hooks/sessions";
import { useOpenSheet } from "../../hooks/sheets";
import Icon from "../shared/Icon";
import ListRow from "../shared/ListRow";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";

const SignOutRow = () => {
  const { t } = useTranslation();
  const { sessionActions } = useAppContext();
  const { role } = useSession();
  const openSheet = useOpenSheet();
  const count = useQueueEntries().length;

  const confirmSignOut = () =>
    openSheet(ConfirmSheet, {
      title: t("settings.signOutTitle"),
      message:
        count > 0
          ? t("settings.signOutWithQueue", { count })
          : t(`settings.signOutMessage.${role}`),
      confirmLabel: t("settings.signOut"),
      isDestructive: count > 0,
      onConfirm: sessionActions.signOut,
    });
  return (
    <ListRow
      leading={<Icon name="log-out" />}
      title={t("settings.signOut")}
      onPress={confirmSignOut}
    />
  );
};

export default SignOutRow;
