import { usePendingAction, useRunAction } from "../../hooks/feedback";
import Button from "./Button";

/** Shows progress while `onPress` is pending, and a toast with Retry when it fails. */
const AsyncButton = ({ onPress, ...buttonProps }) => {
  const runAction = useRunAction();
  const [handlePress, isPending] = usePendingAction(() => runAction(onPress));
  return <Button {...buttonProps} isPending={isPending} onPress={handlePress} />;
};

export default AsyncButton;
