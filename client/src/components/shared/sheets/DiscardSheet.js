import { useTranslation } from "react-i18next";

import ConfirmSheet from "./ConfirmSheet";

const DiscardSheet = ({ onDiscard, onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("discard.keepEditing")}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
};

export default DiscardSheet;
