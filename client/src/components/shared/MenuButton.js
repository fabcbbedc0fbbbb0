import { useTranslation } from "react-i18next";

import { colors } from "../../styles/theme";
import IconButton from "./IconButton";

/** Opens the actions of the record called `name`. */
const MenuButton = ({ name, onPress }) => {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="more-horizontal"
      color={colors.neutral[600]}
      label={t("common.optionsFor", { name })}
      onPress={onPress}
    />
  );
};

export default MenuButton;
