import { useTranslation } from "react-i18next";

import { useCreatePayment } from "../../hooks/ledger";
import { getFirstName } from "../../utils/text";
import LedgerEntrySheet from "./LedgerEntrySheet";

const PaymentSheet = ({ balance: { cleanerId, cleanerName, owedCents }, onClose }) => {
  const { t } = useTranslation();
  const createPayment = useCreatePayment();
  return (
    <LedgerEntrySheet
      title={t("payments.paymentTitle", { name: getFirstName(cleanerName) })}
      message={t("payments.paymentMessage")}
      initialCents={owedCents}
      notePlaceholder={t("payments.paymentPlaceholder")}
      submitLabel={t("payments.markPaid")}
      successMessage={t("payments.paymentSaved")}
      onSave={(entry, paidOn) => createPayment({ ...entry, cleanerId, paidOn })}
      onClose={onClose}
    />
  );
};

export default PaymentSheet;
