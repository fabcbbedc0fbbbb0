import CleaningScreen from "../cleanings/CleaningScreen";
import ReportWizard from "./ReportWizard";

const ReportHelperScreen = () => (
  <CleaningScreen>{(cleaning) => <ReportWizard cleaning={cleaning} />}</CleaningScreen>
);

export default ReportHelperScreen;
