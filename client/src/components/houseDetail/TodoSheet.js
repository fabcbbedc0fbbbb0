import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useHouseCard } from "../../hooks/houses";
import limits from "../../services/api/generated/limits.json";
import { getToday } from "../../utils/dates";
import { capitalizeText } from "../../utils/text";
import ChoiceField from "../shared/forms/ChoiceField";
import DateField from "../shared/forms/DateField";
import SelectField from "../shared/forms/SelectField";
import TextField from "../shared/forms/TextField";
import InstructionSheet from "./InstructionSheet";

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const toRequest = ({ text, active, type, date, interval, weekday }) => {
  const fieldsByType = { once: { date }, everyN: { n: Number(interval) }, weekly: { weekday } };
  return { text, active, recurrence: { type, ...fieldsByType[type] } };
};

const RecurrenceFields = () => {
  const { t } = useTranslation();
  const { formatIsoWeekday } = useFormatter();
  const type = useWatch({ name: "type" });
  const typeOptions = ["once", "everyN", "weekly"].map((value) => ({
    value,
    label: t(`todos.types.${value}`),
  }));
  const weekdayOptions = ISO_WEEKDAYS.map((value) => ({
    value,
    label: capitalizeText(formatIsoWeekday(value)),
  }));
  const validateInterval = (text) => {
    const interval = Number(text);
    return (
      (Number.isInteger(interval) && interval >= 1 && interval <= limits.maxTodoInterval) ||
      t("todos.intervalInvalid", limits)
    );
  };

  return (
    <>
      <ChoiceField name="type" label={t("todos.repeat")} options={typeOptions} />
      {type === "once" && (
        <DateField name="date" label={t("common.date")} hint={t("todos.dayHint")} />
      )}
      {type === "everyN" && (
        <TextField
          name="interval"
          rules={{ validate: validateInterval }}
          label={t("todos.interval")}
          hint={t("todos.intervalHint")}
          inputMode="numeric"
          returnKeyType="done"
        />
      )}
      {type === "weekly" && (
        <SelectField
          name="weekday"
          label={t("todos.weekday")}
          hint={t("todos.dayHint")}
          options={weekdayOptions}
        />
      )}
    </>
  );
};

const TodoSheet = (sheetProps) => {
  const timeZone = useHouseCard(sheetProps.houseId)?.timezone;
  const {
    type = "once",
    date = getToday(timeZone),
    n = 4,
    weekday = 1,
  } = sheetProps.instruction?.recurrence ?? {};
  return (
    <InstructionSheet
      {...sheetProps}
      kind="todos"
      extraValues={{ type, date, interval: String(n), weekday }}
      toRequest={toRequest}
    >
      <RecurrenceFields />
    </InstructionSheet>
  );
};

export default TodoSheet;
