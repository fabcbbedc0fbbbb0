import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCleaning } from "../../hooks/cleanings";
import QueryBoundary from "../shared/QueryBoundary";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";

/**
 * The frame of a cleaner's screen about the cleaning in `params.cleaningId`. Without `title`,
 * `children(cleaning)` sets the header.
 */
const CleaningScreen = ({ title, children }) => {
  const { t } = useTranslation();
  const query = useCleaning(useRoute().params.cleaningId);
  return (
    <Screen>
      {(title || !query.data) && (
        <StackHeader title={title ?? t("cleanings.title")} subtitle={query.data?.houseName} />
      )}
      <QueryBoundary query={query} skeleton={{ cardCount: 5 }}>
        {children}
      </QueryBoundary>
    </Screen>
  );
};

export default CleaningScreen;
