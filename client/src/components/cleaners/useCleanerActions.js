import { useTranslation } from "react-i18next";

import { useCreateLink, useRevokeLink } from "../../hooks/cleaners";
import { useOpenSheet } from "../../hooks/sheets";
import { getFirstName } from "../../utils/text";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";
import MenuSheet from "../shared/sheets/MenuSheet";
import CleanerLinkSheet from "./CleanerLinkSheet";
import EditCleanerSheet from "./EditCleanerSheet";
import RemoveCleanerSheet from "./RemoveCleanerSheet";

export const useCleanerActions = (cleaner) => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const createLink = useCreateLink();
  const revokeLink = useRevokeLink();
  const name = getFirstName(cleaner.displayName);

  const showNewLink = async () => {
    const { url } = await createLink(cleaner.id);
    openSheet(CleanerLinkSheet, { cleaner, url });
  };
  const confirmNewLink = () =>
    openSheet(ConfirmSheet, {
      title: t("cleaners.newLinkTitle"),
      message: t("cleaners.newLinkMessage", { name }),
      confirmLabel: t("cleaners.createNewLink"),
      onConfirm: showNewLink,
    });
  const confirmRevocation = () =>
    openSheet(ConfirmSheet, {
      title: t("cleaners.revokeTitle"),
      message: t("cleaners.revokeMessage", { name }),
      confirmLabel: t("cleaners.revoke"),
      successMessage: t("cleaners.revoked"),
      isDestructive: true,
      onConfirm: () => revokeLink(cleaner.id),
    });

  const actions = [
    {
      icon: "edit-2",
      label: t("common.edit"),
      onPress: () => openSheet(EditCleanerSheet, { cleaner }),
    },
    cleaner.hasActiveLink && {
      icon: "slash",
      label: t("cleaners.revoke"),
      isDestructive: true,
      onPress: confirmRevocation,
    },
    {
      icon: "user-x",
      label: t("cleaners.remove"),
      isDestructive: true,
      onPress: () => openSheet(RemoveCleanerSheet, { cleaner }),
    },
  ];
  return {
    offerNewLink: cleaner.hasActiveLink ? confirmNewLink : showNewLink,
    openMenu: () => openSheet(MenuSheet, { title: cleaner.displayName, actions }),
  };
};
