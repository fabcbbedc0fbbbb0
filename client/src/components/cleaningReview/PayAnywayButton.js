import { useTranslation } from "react-i18next";

import { useOpenSheet } from "../../hooks/sheets";
import ExtraFeeSheet from "../payments/ExtraFeeSheet";
import Badge from "../shared/Badge";
import Button from "../shared/Button";
import Row from "../shared/Row";

/** Adds an extra fee for a cleaning that earned `cleaner` nothing, once per cleaner. */
const PayAnywayButton = ({ cleaning, cleaner }) => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  if (cleaning.paidCleanerIds.includes(cleaner.cleanerId)) {
    return (
      <Row>
        <Badge tone="success" icon="check" label={t("review.feeAdded")} />
      </Row>
    );
  }
  return (
    <Button
      variant="secondary"
      isCompact
      label={t("review.payAnyway")}
      onPress={() => openSheet(ExtraFeeSheet, { cleaner, cleaning })}
    />
  );
};

export default PayAnywayButton;
