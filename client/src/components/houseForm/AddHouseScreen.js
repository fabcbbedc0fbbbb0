import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/appContext";
import { useShowToast } from "../../hooks/feedback";
import { useCreateHouse, useHouseDefaults } from "../../hooks/houses";
import QueryBoundary from "../shared/QueryBoundary";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";
import HouseForm from "./HouseForm";
import { buildNewHouseValues } from "./houseFormValues";

const AddHouseScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { createId } = useServices().crypto;
  const showToast = useShowToast();
  const createHouse = useCreateHouse();

  const saveHouse = async (request) => {
    const { id } = await createHouse(request);
    showToast(t("houseForm.added"));
    navigation.replace("Calendars", { houseId: id });
  };

  return (
    <Screen>
      <StackHeader title={t("houses.add")} />
      <QueryBoundary query={useHouseDefaults()}>
        {(defaults) => (
          <HouseForm initialValues={buildNewHouseValues(defaults, createId)} onSave={saveHouse} />
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default AddHouseScreen;
