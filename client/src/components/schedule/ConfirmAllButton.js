import { useTranslation } from "react-i18next";

import { useRunAction } from "../../hooks/feedback";
import { useSetConfirmations } from "../../hooks/schedule";
import Button from "../shared/Button";

const ConfirmAllButton = ({ cleanings }) => {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const setConfirmations = useSetConfirmations();
  return (
    <Button
      variant="tinted"
      isCompact
      icon="check-circle"
      label={t("schedule.confirmAll", { cleaningCount: cleanings.length })}
      onPress={() => runAction(() => setConfirmations(cleanings, "confirmed"))}
    />
  );
};

export default ConfirmAllButton;
