import { colors } from "../../styles/theme";
import Icon from "./Icon";
import ListRow from "./ListRow";

const OptionRow = ({ option: { label, detail, leading }, isSelected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    leading={leading}
    title={label}
    subtitle={detail}
    isHighlighted={isSelected}
    trailing={
      <Icon
        name={isSelected ? "check-circle" : "circle"}
        size={22}
        color={isSelected ? colors.primary[700] : undefined}
      />
    }
    {...rowProps}
  />
);

export default OptionRow;
