import OptionRow from "./OptionRow";
import RowGroup from "./RowGroup";

/** `options` are `{value, label, detail, leading}`. */
const OptionList = ({ options, value, onChange, label }) => (
  <RowGroup role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <OptionRow
        key={String(option.value)}
        option={option}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </RowGroup>
);

export default OptionList;
