import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDescribeError } from "../../hooks/feedback";
import { useFormatMoney } from "../../hooks/formatter";
import { colors } from "../../styles/theme";
import { findTranslation, getFirstName, joinDetails } from "../../utils/text";
import Thumbnail from "../photos/Thumbnail";
import AppText from "../shared/AppText";
import Banner from "../shared/Banner";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import SectionTitle from "../shared/SectionTitle";
import TextLink from "../shared/TextLink";
import PurchaseDecision from "./PurchaseDecision";

const PendingPurchases = ({ query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const describeError = useDescribeError();
  if (!query.data && query.error) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t("purchases.toApprove")}
        message={describeError(query.error)}
        action={
          <TextLink label={t("common.retry")} color={colors.danger[800]} onPress={query.refetch} />
        }
      />
    );
  }
  return (
    query.data?.items.length > 0 && (
      <>
        <SectionTitle title={t("purchases.toApprove")} />
        {query.data.items.map((purchase) => (
          <Card key={purchase.id}>
            <CardHeader
              leading={purchase.photos.length > 0 && <Thumbnail photo={purchase.photos[0]} />}
              title={findTranslation(query.data.translations, purchase.description)}
              subtitle={joinDetails(getFirstName(purchase.cleanerName), purchase.houseName)}
              trailing={<AppText variant="heading">{formatMoney(purchase.amountCents)}</AppText>}
              onPress={() => navigation.navigate("Purchase", { purchaseId: purchase.id })}
            />
            <PurchaseDecision purchase={purchase} isCompact />
          </Card>
        ))}
      </>
    )
  );
};

export default PendingPurchases;
