import { useRunAction } from "../../../hooks/feedback";
import { colors } from "../../../styles/theme";
import Icon from "../Icon";
import ListRow from "../ListRow";
import RowGroup from "../RowGroup";
import Sheet from "./Sheet";

/** `actions` are `{icon, label, isDestructive, onPress}`. Falsy ones are skipped. */
const MenuSheet = ({ title, actions, onClose }) => {
  const runAction = useRunAction();
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.filter(Boolean).map(({ icon, label, isDestructive, onPress }) => {
          const color = isDestructive ? colors.danger[700] : colors.neutral[900];
          const handlePress = () => {
            onClose();
            runAction(onPress);
          };
          return (
            <ListRow
              key={label}
              leading={<Icon name={icon} color={color} />}
              title={label}
              titleStyle={{ color }}
              trailing={false}
              onPress={handlePress}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
};

export default MenuSheet;
