import { useController } from "react-hook-form";

import SegmentedControl from "../SegmentedControl";
import Field from "./Field";

/** Binds `SegmentedControl`, or another control with the same props, to a form field. */
const ChoiceField = ({
  name,
  rules,
  label,
  hint,
  options,
  control: Control = SegmentedControl,
}) => {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ name, rules });
  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      <Control label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
};

export default ChoiceField;
