import OptionSheet from "../sheets/OptionSheet";
import PickerField from "./PickerField";

const SelectField = ({ options, ...fieldProps }) => (
  <PickerField
    formatValue={(value) => options.find((option) => option.value === value)?.label}
    sheet={OptionSheet}
    sheetProps={{ options }}
    {...fieldProps}
  />
);

export default SelectField;
