import { useTranslation } from "react-i18next";

import { useShowToast } from "../../hooks/feedback";
import { useFormatter } from "../../hooks/formatter";
import { useHouse, useUpdateHouse } from "../../hooks/houses";
import QueryBoundary from "../shared/QueryBoundary";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";
import DeleteHouseButton from "./DeleteHouseButton";
import HouseForm from "./HouseForm";

const EditHouseScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatter();
  const showToast = useShowToast();
  const query = useHouse(route.params.houseId);
  const updateHouse = useUpdateHouse();

  const saveHouse = async (request) => {
    await updateHouse(request);
    showToast(t("common.saved"));
    navigation.goBack();
  };

  return (
    <Screen>
      <StackHeader title={t("houseForm.edit")} subtitle={query.data?.name} />
      <QueryBoundary query={query}>
        {(house) => (
          <HouseForm
            initialValues={{ ...house, amount: formatAmountInput(house.feeCents) }}
            onSave={saveHouse}
          >
            <DeleteHouseButton house={house} />
          </HouseForm>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default EditHouseScreen;
