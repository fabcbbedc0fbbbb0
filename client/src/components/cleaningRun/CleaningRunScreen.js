import { useSession } from "../../hooks/sessions";
import CleaningScreen from "../cleanings/CleaningScreen";
import FinishedCleaning from "./FinishedCleaning";
import OpenCleaning from "./OpenCleaning";
import RunHeader from "./RunHeader";
import WithdrawnCleaning from "./WithdrawnCleaning";

const CleaningRunScreen = () => {
  const session = useSession();

  const renderContent = (cleaning) => {
    if (cleaning.status === "cancelled" || cleaning.cleanerId !== session.id)
      return <WithdrawnCleaning cleaning={cleaning} />;
    return cleaning.status === "finished" ? (
      <FinishedCleaning cleaning={cleaning} />
    ) : (
      <OpenCleaning cleaning={cleaning} />
    );
  };

  return (
    <CleaningScreen>
      {(cleaning) => (
        <>
          <RunHeader cleaning={cleaning} />
          {renderContent(cleaning)}
        </>
      )}
    </CleaningScreen>
  );
};

export default CleaningRunScreen;
