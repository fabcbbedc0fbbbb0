import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRecordId } from "../../hooks/appContext";
import { useFormatter } from "../../hooks/formatter";
import { useFormRules } from "../../hooks/forms";
import { parseAmount } from "../../utils/amounts";
import { getToday } from "../../utils/dates";
import AmountField from "../shared/forms/AmountField";
import DateField from "../shared/forms/DateField";
import TextField from "../shared/forms/TextField";
import FormSheet from "../shared/sheets/FormSheet";

/** The amount, date and note of a payment or an extra fee. */
const LedgerEntrySheet = ({ initialCents, notePlaceholder, onSave, ...sheetProps }) => {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormatter();
  const rules = useFormRules();
  const id = useRecordId();
  const form = useForm({
    defaultValues: {
      amount: initialCents ? formatAmountInput(initialCents) : "",
      date: getToday(),
      note: "",
    },
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={({ amount, date, note }) =>
        onSave({ id, amountCents: parseAmount(amount).cents, note }, date)
      }
    >
      <AmountField label={t("payments.amount")} />
      <DateField name="date" label={t("common.date")} />
      <TextField
        name="note"
        rules={rules.optionalText}
        label={t("payments.note")}
        placeholder={notePlaceholder}
        returnKeyType="done"
      />
    </FormSheet>
  );
};

export default LedgerEntrySheet;
