import { useFormatter } from "../../../hooks/formatter";
import { useFormRules } from "../../../hooks/forms";
import { useSession } from "../../../hooks/sessions";
import TextField from "./TextField";

/** Its value is text; read it with `parseAmount`. */
const AmountField = ({ label, ...fieldProps }) => {
  const { currency } = useSession().profile;
  const { formatAmountInput } = useFormatter();
  const rules = useFormRules();
  return (
    <TextField
      name="amount"
      rules={rules.amount}
      label={`${label} (${currency})`}
      placeholder={formatAmountInput(0)}
      inputMode="decimal"
      returnKeyType="done"
      {...fieldProps}
    />
  );
};

export default AmountField;
