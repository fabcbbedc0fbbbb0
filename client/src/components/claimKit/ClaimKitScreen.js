import { useTranslation } from "react-i18next";

import { useClaimKit } from "../../hooks/reports";
import QueryBoundary from "../shared/QueryBoundary";
import Screen from "../shared/Screen";
import StackHeader from "../shared/StackHeader";
import ClaimKitBuilder from "./ClaimKitBuilder";

const ClaimKitScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useClaimKit(route.params.reportId);
  return (
    <Screen>
      <StackHeader title={t("claimKit.title")} subtitle={query.data?.report.houseName} />
      <QueryBoundary query={query} skeleton={{ blockHeight: 100 }}>
        {(kit) => <ClaimKitBuilder kit={kit} onRefresh={query.refetch} />}
      </QueryBoundary>
    </Screen>
  );
};

export default ClaimKitScreen;
