import { useTranslation } from "react-i18next";

import { useCleaners } from "../../hooks/cleaners";
import { useOpenSheet } from "../../hooks/sheets";
import Button from "../shared/Button";
import AddCleanerSheet from "./AddCleanerSheet";
import DefaultCleanerSheet from "./DefaultCleanerSheet";

/** Chooses a house's default cleaner, or invites the owner's first one. */
const ChooseCleanerButton = ({ house, ...buttonProps }) => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return useCleaners().data?.length === 0 ? (
    <Button
      {...buttonProps}
      icon="user-plus"
      label={t("cleaners.invite")}
      onPress={() => openSheet(AddCleanerSheet)}
    />
  ) : (
    <Button
      {...buttonProps}
      icon="user-check"
      label={t("cleaners.chooseDefault")}
      onPress={() => openSheet(DefaultCleanerSheet, { house })}
    />
  );
};

export default ChooseCleanerButton;
