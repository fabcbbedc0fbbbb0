import { useNavigation } from "@react-navigation/native";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDeleteHouse } from "../../hooks/houses";
import { useOpenSheet } from "../../hooks/sheets";
import Button from "../shared/Button";
import ConfirmSheet from "../shared/sheets/ConfirmSheet";

const DeleteHouseButton = ({ house }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useFormContext();
  const openSheet = useOpenSheet();
  const deleteHouse = useDeleteHouse();

  const handleConfirm = async () => {
    // Marks the form as unedited, so that leaving it asks no second question.
    form.reset(form.getValues());
    await deleteHouse(house.id);
    navigation.popToTop();
  };
  const confirmDeletion = () =>
    openSheet(ConfirmSheet, {
      title: t("houseForm.deleteTitle", { name: house.name }),
      message: t("houseForm.deleteMessage"),
      confirmLabel: t("houseForm.delete"),
      successMessage: t("houseForm.deleted"),
      isDestructive: true,
      onConfirm: handleConfirm,
    });
  return (
    <Button
      variant="plainDanger"
      icon="trash-2"
      label={t("houseForm.delete")}
      onPress={confirmDeletion}
    />
  );
};

export default DeleteHouseButton;
