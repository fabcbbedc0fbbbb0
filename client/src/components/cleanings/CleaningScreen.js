import { useRoute } from "@react-navigation/native";

import { useCleaning } from "../../hooks/cleanings";
import QueryBoundary from "../shared/QueryBoundary";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";

/** The frame of a cleaner's screen about the cleaning in `params.cleaningId`. */
const CleaningScreen = ({ title, children }) => {
  const query = useCleaning(useRoute().params.cleaningId);
  return (
    <Screen>
      {title && <StackHeader title={title} subtitle={query.data?.houseName} />}
      <QueryBoundary query={query} skeleton={{ cardCount: 5 }}>
        {children}
      </QueryBoundary>
    </Screen>
  );
};

export default CleaningScreen;
