import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useInstructions } from "../../hooks/instructions";
import { useOpenSheet } from "../../hooks/sheets";
import { joinDetails } from "../../utils/text";
import Avatar from "../shared/Avatar";
import Badge from "../shared/Badge";
import Button from "../shared/Button";
import Column from "../shared/Column";
import EmptyState from "../shared/EmptyState";
import Footer from "../shared/Footer";
import ListRow from "../shared/ListRow";
import QueryList from "../shared/QueryList";
import ReminderSheet from "./ReminderSheet";
import TodoSheet from "./TodoSheet";

const KINDS = {
  reminders: { icon: "bookmark", sheet: ReminderSheet },
  todos: { icon: "check-square", sheet: TodoSheet },
};

/** The Reminders and To-dos tabs. */
const InstructionsTab = ({
  route: {
    params: { houseId, kind },
  },
}) => {
  const { t } = useTranslation();
  const { formatShortDate, formatIsoWeekday } = useFormatter();
  const openSheet = useOpenSheet();
  const { icon, sheet } = KINDS[kind];

  const describeSchedule = ({ recurrence: { type, date, n, weekday }, nextDate }) =>
    joinDetails(
      t(`todos.descriptions.${type}`, {
        date: date && formatShortDate(date),
        count: n,
        weekday: weekday && formatIsoWeekday(weekday),
      }),
      nextDate && t("todos.nextDate", { date: formatShortDate(nextDate) }),
    );

  const renderStatus = ({ active, completed }) => {
    if (completed) return <Badge tone="success" icon="check" label={t("todos.completed")} />;
    return active ? undefined : <Badge label={t("houseDetail.paused")} />;
  };

  return (
    <>
      <Column isFlexible>
        <QueryList
          query={useInstructions(kind, houseId)}
          isGrouped
          renderItem={(instruction) => (
            <ListRow
              leading={<Avatar icon={icon} tone={instruction.active ? "primary" : "neutral"} />}
              title={instruction.text}
              subtitle={
                instruction.recurrence
                  ? describeSchedule(instruction)
                  : t("reminders.everyCleaning")
              }
              trailing={renderStatus(instruction)}
              onPress={() => openSheet(sheet, { houseId, instruction })}
            />
          )}
          empty={
            <EmptyState
              icon={icon}
              title={t(`${kind}.emptyTitle`)}
              message={t(`${kind}.emptyMessage`)}
            />
          }
        />
      </Column>
      <Footer>
        <Button
          icon="plus"
          label={t(`${kind}.add`)}
          onPress={() => openSheet(sheet, { houseId })}
        />
      </Footer>
    </>
  );
};

export default InstructionsTab;
