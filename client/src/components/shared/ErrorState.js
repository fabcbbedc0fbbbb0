import { useTranslation } from "react-i18next";

import { useDescribeError } from "../../hooks/feedback";
import AsyncButton from "./AsyncButton";
import EmptyState from "./EmptyState";
import ScrollContent from "./ScrollContent";

const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  return (
    <ScrollContent>
      <EmptyState
        icon={error.code === "network" ? "wifi-off" : "alert-circle"}
        tone="danger"
        title={t("common.loadFailed")}
        message={describeError(error)}
      >
        <AsyncButton label={t("common.retry")} icon="refresh-cw" onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  );
};

export default ErrorState;
