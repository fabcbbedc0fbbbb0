import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ChooseCleanerButton from "../cleaners/ChooseCleanerButton";
import Button from "../shared/Button";

/** The button for the next thing that a house lacks, if any. */
const SetupAction = ({ house, ...buttonProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCalendars = () => navigation.navigate("Calendars", { houseId: house.id });

  if (house.failingConnectionCount > 0)
    return (
      <Button
        {...buttonProps}
        variant="tintedDanger"
        icon="alert-circle"
        label={t("calendars.fix")}
        onPress={openCalendars}
      />
    );
  if (house.connectionCount === 0)
    return (
      <Button
        {...buttonProps}
        icon="calendar"
        label={t("calendars.connect")}
        onPress={openCalendars}
      />
    );
  return house.defaultCleanerId ? null : <ChooseCleanerButton {...buttonProps} house={house} />;
};

export default SetupAction;
