import { useTranslation } from "react-i18next";

import { useShowToast } from "../../hooks/feedback";
import { useReviewPurchase } from "../../hooks/ledger";
import AsyncButton from "../shared/AsyncButton";
import EqualColumns from "../shared/EqualColumns";

/** Approves or rejects a pending purchase, or reverses the decision. */
const PurchaseDecision = ({ purchase: { id, status }, isCompact }) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const reviewPurchase = useReviewPurchase();
  const setStatus = async (newStatus) => {
    await reviewPurchase({ id, status: newStatus });
    showToast(t(`purchases.decisions.${newStatus}`));
  };

  if (status !== "pending")
    return (
      <AsyncButton
        variant="secondary"
        icon="rotate-ccw"
        label={t("purchases.undoDecision")}
        onPress={() => setStatus("pending")}
      />
    );
  return (
    <EqualColumns>
      <AsyncButton
        variant="secondary"
        isCompact={isCompact}
        label={t("purchases.reject")}
        onPress={() => setStatus("rejected")}
      />
      <AsyncButton
        isCompact={isCompact}
        label={t("purchases.approve")}
        onPress={() => setStatus("approved")}
      />
    </EqualColumns>
  );
};

export default PurchaseDecision;
