import { useController } from "react-hook-form";

import SwitchRow from "../SwitchRow";

const SwitchField = ({ name, label }) => {
  const {
    field: { value, onChange },
  } = useController({ name });
  return <SwitchRow label={label} value={value} onChange={onChange} />;
};

export default SwitchField;
