import { useTranslation } from "react-i18next";

import { useFormatMoney } from "../../hooks/formatter";
import { useOpenScreen } from "../../hooks/sessions";
import { useTranslateText } from "../../hooks/translations";
import Avatar from "../shared/Avatar";
import ListRow from "../shared/ListRow";
import RowGroup from "../shared/RowGroup";
import SectionTitle from "../shared/SectionTitle";
import PurchaseStatusBadge from "./PurchaseStatusBadge";

const PurchaseSection = ({ purchases }) => {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const translateText = useTranslateText();
  const openScreen = useOpenScreen();

  const renderRow = ({ id, description, amountCents, status, createdAt }) => (
    <ListRow
      key={id}
      leading={<Avatar icon="shopping-bag" tone="neutral" />}
      title={translateText(description)}
      subtitle={formatMoney(amountCents)}
      trailing={<PurchaseStatusBadge status={status} />}
      // A queued purchase has no `createdAt`, and the server cannot show it yet.
      onPress={createdAt && (() => openScreen("Purchase", { purchaseId: id }))}
    />
  );
  return (
    purchases.length > 0 && (
      <>
        <SectionTitle title={t("purchases.title")} />
        <RowGroup>{purchases.map(renderRow)}</RowGroup>
      </>
    )
  );
};

export default PurchaseSection;
