import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/appContext";
import { useShowToast } from "../../hooks/feedback";
import { useHouses } from "../../hooks/houses";
import { useSession } from "../../hooks/sessions";
import { useOpenSheet } from "../../hooks/sheets";
import { removeById } from "../../utils/collections";
import { buildHouseOptions } from "../houses/houseOptions";
import OptionSheet from "../shared/sheets/OptionSheet";
import TextLink from "../shared/TextLink";
import { copyAreas } from "./houseFormValues";

/** Replaces the form's checklist and supplies with another house's. */
const CopyHouseLink = () => {
  const { t } = useTranslation();
  const { createId } = useServices().crypto;
  const { api } = useSession();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { getValues, setValue } = useFormContext();
  const otherHouses = removeById(useHouses().data ?? [], getValues("id"));

  const copyHouse = async (houseId) => {
    const { name, areas, supplyItems } = await api.houses.getHouse(houseId);
    setValue("areas", copyAreas(areas, createId), { shouldDirty: true });
    setValue("supplyItems", supplyItems, { shouldDirty: true });
    showToast(t("houseForm.copied", { name }));
  };
  const chooseHouse = () =>
    openSheet(OptionSheet, {
      title: t("houseForm.copyTitle"),
      message: t("houseForm.copyMessage"),
      options: buildHouseOptions(otherHouses),
      onChange: copyHouse,
    });

  return (
    otherHouses.length > 0 && <TextLink label={t("houseForm.copyTitle")} onPress={chooseHouse} />
  );
};

export default CopyHouseLink;
