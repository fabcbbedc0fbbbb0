import { useTranslation } from "react-i18next";

import { useCreateExtraFee } from "../../hooks/ledger";
import { getFirstName } from "../../utils/text";
import LedgerEntrySheet from "./LedgerEntrySheet";

/** With `cleaning`, the fee pays for that cancelled or reassigned cleaning. */
const ExtraFeeSheet = ({ cleaner: { cleanerId, cleanerName }, cleaning, onClose }) => {
  const { t } = useTranslation();
  const createExtraFee = useCreateExtraFee();
  return (
    <LedgerEntrySheet
      title={t("payments.extraFeeTitle", { name: getFirstName(cleanerName) })}
      message={t("payments.extraFeeMessage")}
      initialCents={cleaning?.feeCents}
      notePlaceholder={t("payments.extraFeePlaceholder")}
      submitLabel={t("payments.addExtraFee")}
      successMessage={t("review.feeAdded")}
      onSave={(entry, earnedOn) =>
        createExtraFee({ ...entry, cleanerId, earnedOn, cleaningId: cleaning?.id })
      }
      onClose={onClose}
    />
  );
};

export default ExtraFeeSheet;
