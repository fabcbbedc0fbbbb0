import { useTranslation } from "react-i18next";

import { useTranslateText } from "../../hooks/translations";
import { hasAfterPhoto, isCleaningDue } from "../../utils/cleanings";
import ReportSection from "../reports/ReportSection";
import Badge from "../shared/Badge";
import Banner from "../shared/Banner";
import CheckRow from "../shared/CheckRow";
import ProgressBar from "../shared/ProgressBar";
import RowGroup from "../shared/RowGroup";
import ScrollContent from "../shared/ScrollContent";
import TranslationToggle from "../shared/TranslationToggle";
import AreaCard from "./AreaCard";
import ConfirmationCard from "./ConfirmationCard";
import EntryCard from "./EntryCard";
import NotesField from "./NotesField";
import RunFooter from "./RunFooter";
import { useRunActions } from "./useRunActions";

const OpenCleaning = ({ cleaning }) => {
  const { t } = useTranslation();
  const translateText = useTranslateText();
  const actions = useRunActions(cleaning);
  const { areas, reminders, todos } = cleaning;
  const currentArea = areas.find((area) => !hasAfterPhoto(area));

  return (
    <>
      <ProgressBar
        label={t("run.progress")}
        value={areas.filter(hasAfterPhoto).length}
        total={areas.length}
      />
      <ScrollContent>
        {!isCleaningDue(cleaning) && <ConfirmationCard cleaning={cleaning} />}
        {reminders.map(({ id, text }) => (
          <Banner
            key={id}
            icon="bookmark"
            title={t("run.reminder")}
            message={translateText(text)}
          />
        ))}
        {todos.length > 0 && (
          <RowGroup>
            {todos.map(({ id, text, done }) => (
              <CheckRow
                key={id}
                label={translateText(text)}
                isChecked={done}
                trailing={<Badge tone="primary" label={t("run.todo")} />}
                onChange={(isDone) => actions.setTodoTick(id, isDone)}
              />
            ))}
          </RowGroup>
        )}
        <EntryCard cleaning={cleaning} />
        {areas.map((area) => (
          <AreaCard
            key={area.id}
            area={area}
            cleaningId={cleaning.id}
            timeZone={cleaning.timezone}
            isCurrent={area === currentArea}
            actions={actions}
          />
        ))}
        <TranslationToggle />
        <ReportSection title={t("run.yourReports")} reports={cleaning.reports} />
        <NotesField cleaning={cleaning} />
        {isCleaningDue(cleaning) && cleaning.status === "scheduled" && (
          <ConfirmationCard cleaning={cleaning} />
        )}
      </ScrollContent>
      <RunFooter cleaning={cleaning} onOpenCamera={actions.openCamera} />
    </>
  );
};

export default OpenCleaning;
