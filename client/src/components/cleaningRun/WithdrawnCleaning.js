import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCleaningEntries } from "../../hooks/queue";
import Button from "../shared/Button";
import EmptyState from "../shared/EmptyState";
import ScrollContent from "../shared/ScrollContent";
import UploadStatusBanner from "./UploadStatusBanner";

/** A cleaning that was cancelled, or given to someone else. */
const WithdrawnCleaning = ({ cleaning }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasQueuedWork = useCleaningEntries(cleaning.id).length > 0;
  return (
    <ScrollContent>
      <EmptyState
        icon="x-circle"
        tone="neutral"
        title={t(cleaning.status === "cancelled" ? "cleanings.cancelled" : "run.reassignedTitle")}
        message={t("run.withdrawnMessage")}
      >
        {(hasQueuedWork || cleaning.lateWork.length > 0) && (
          <UploadStatusBanner cleaningId={cleaning.id} />
        )}
        <Button
          label={t("run.backToSchedule")}
          onPress={() => navigation.popTo("CleanerTabs", { screen: "Schedule" })}
        />
      </EmptyState>
    </ScrollContent>
  );
};

export default WithdrawnCleaning;
