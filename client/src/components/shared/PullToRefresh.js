import { RefreshControl } from "react-native";

import { usePendingAction } from "../../hooks/feedback";
import { colors } from "../../styles/theme";

/** Spins only for the user's own pull. A scroll view passes its content through `controlProps`. */
const PullToRefresh = ({ onRefresh, ...controlProps }) => {
  const [handleRefresh, isRefreshing] = usePendingAction(() => onRefresh());
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary[700]}
      colors={[colors.primary[700]]}
    />
  );
};

export default PullToRefresh;
