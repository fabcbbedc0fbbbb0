import { useRunAction } from "../../../hooks/feedback";
import OptionList from "../OptionList";
import Sheet from "./Sheet";

const OptionSheet = ({ title, message, options, value, onChange, onClose }) => {
  const runAction = useRunAction();
  const handleChange = (newValue) => {
    onClose();
    runAction(() => onChange(newValue));
  };
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <OptionList label={title} options={options} value={value} onChange={handleChange} />
    </Sheet>
  );
};

export default OptionSheet;
