import { useTranslation } from "react-i18next";

import Button from "./Button";
import EmptyState from "./EmptyState";
import ScrollContent from "./ScrollContent";

const CrashScreen = ({ onRestart }) => {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-triangle"
        tone="danger"
        title={t("crash.title")}
        message={t("crash.message")}
      >
        <Button label={t("crash.restart")} icon="refresh-cw" onPress={onRestart} />
      </EmptyState>
    </ScrollContent>
  );
};

export default CrashScreen;
