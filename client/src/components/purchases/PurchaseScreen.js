import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../hooks/formatter";
import { usePurchase } from "../../hooks/ledger";
import { useIsOwner, useOpenScreen } from "../../hooks/sessions";
import { useTranslateText } from "../../hooks/translations";
import { capitalizeText } from "../../utils/text";
import ExpectedPhotosBanner from "../photos/ExpectedPhotosBanner";
import PhotoImage from "../photos/PhotoImage";
import AppText from "../shared/AppText";
import Avatar from "../shared/Avatar";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import Column from "../shared/Column";
import QueryBoundary from "../shared/QueryBoundary";
import Screen from "../shared/Screen";
import ScrollContent from "../shared/ScrollContent";
import StackHeader from "../shared/StackHeader";
import Touchable from "../shared/Touchable";
import TranslationToggle from "../shared/TranslationToggle";
import PurchaseDecision from "./PurchaseDecision";
import PurchaseStatusBadge from "./PurchaseStatusBadge";

const PurchaseDetails = ({ purchase, onRefresh }) => {
  const { t } = useTranslation();
  const { formatDayAndTime, formatMoney } = useFormatter();
  const translateText = useTranslateText();
  const openScreen = useOpenScreen();
  const { cleanerName, photos } = purchase;
  return (
    <ScrollContent onRefresh={onRefresh}>
      <Card>
        <CardHeader
          leading={<Avatar name={cleanerName} />}
          title={cleanerName}
          subtitle={capitalizeText(formatDayAndTime(purchase.createdAt))}
          trailing={<PurchaseStatusBadge status={purchase.status} />}
        />
        <Column>
          <AppText variant="title">{formatMoney(purchase.amountCents, purchase.currency)}</AppText>
          <AppText selectable>{translateText(purchase.description)}</AppText>
        </Column>
      </Card>
      <TranslationToggle />
      <ExpectedPhotosBanner photos={photos} />
      {photos.map((photo, initialIndex) => (
        <Touchable
          key={photo.id}
          aria-label={t("photos.phases.receipt")}
          onPress={() => openScreen("PhotoViewer", { photos, initialIndex })}
        >
          <PhotoImage photo={photo} isFullSize style={styles.receipt} />
        </Touchable>
      ))}
    </ScrollContent>
  );
};

const PurchaseScreen = ({ route }) => {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const query = usePurchase(route.params.purchaseId);
  return (
    <Screen footer={isOwner && query.data && <PurchaseDecision purchase={query.data} />}>
      <StackHeader title={t("payments.kinds.purchase")} subtitle={query.data?.houseName} />
      <QueryBoundary query={query} skeleton={{ cardCount: 1, blockHeight: 280 }}>
        {(purchase) => <PurchaseDetails purchase={purchase} onRefresh={query.refetch} />}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  receipt: { aspectRatio: 3 / 4 },
});

export default PurchaseScreen;
