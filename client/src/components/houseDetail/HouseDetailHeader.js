import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useHouse, useHouseCard } from "../../hooks/houses";
import IconButton from "../shared/IconButton";
import StackHeader from "../shared/StackHeader";

const HouseDetailHeader = ({ houseId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const house = useHouseCard(houseId);
  const address = useHouse(houseId).data?.address;
  const editButton = (
    <IconButton
      icon="edit-2"
      size={20}
      label={t("houseForm.edit")}
      onPress={() => navigation.navigate("EditHouse", { houseId })}
    />
  );
  return <StackHeader title={house?.name} subtitle={address} action={editButton} />;
};

export default HouseDetailHeader;
