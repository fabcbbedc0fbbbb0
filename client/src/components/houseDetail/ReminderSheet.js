import InstructionSheet from "./InstructionSheet";

const ReminderSheet = (sheetProps) => <InstructionSheet {...sheetProps} kind="reminders" />;

export default ReminderSheet;
