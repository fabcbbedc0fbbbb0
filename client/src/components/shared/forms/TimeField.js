import { useFormatter } from "../../../hooks/formatter";
import DateTimeSheet from "../sheets/DateTimeSheet";
import PickerField from "./PickerField";

const TimeField = (fieldProps) => {
  const { formatTimeOfDay } = useFormatter();
  return (
    <PickerField
      icon="clock"
      formatValue={formatTimeOfDay}
      sheet={DateTimeSheet}
      sheetProps={{ mode: "time" }}
      {...fieldProps}
    />
  );
};

export default TimeField;
