import { useFormatter } from "../../../hooks/formatter";
import DateTimeSheet from "../sheets/DateTimeSheet";
import PickerField from "./PickerField";

const DateField = (fieldProps) => {
  const { formatLongDate } = useFormatter();
  return (
    <PickerField
      icon="calendar"
      formatValue={formatLongDate}
      sheet={DateTimeSheet}
      sheetProps={{ mode: "date" }}
      {...fieldProps}
    />
  );
};

export default DateField;
