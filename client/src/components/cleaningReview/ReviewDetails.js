import { useTranslation } from "react-i18next";

import { useTranslateText } from "../../hooks/translations";
import PurchaseSection from "../purchases/PurchaseSection";
import AppText from "../shared/AppText";
import Card from "../shared/Card";
import CheckRow from "../shared/CheckRow";
import RowGroup from "../shared/RowGroup";
import SectionTitle from "../shared/SectionTitle";
import TranslationToggle from "../shared/TranslationToggle";
import AreaReviewCard from "./AreaReviewCard";

/** What the cleaner recorded: notes, to-dos, each area, and purchases. */
const ReviewDetails = ({ cleaning: { notes, todos, areas, purchases, timezone } }) => {
  const { t } = useTranslation();
  const translateText = useTranslateText();
  return (
    <>
      {Boolean(notes) && (
        <>
          <SectionTitle title={t("review.notes")} />
          <Card>
            <AppText selectable>{translateText(notes)}</AppText>
          </Card>
        </>
      )}
      <TranslationToggle />
      {todos.length > 0 && (
        <>
          <SectionTitle title={t("review.todos")} />
          <RowGroup>
            {todos.map((todo) => (
              <CheckRow key={todo.id} label={translateText(todo.text)} isChecked={todo.done} />
            ))}
          </RowGroup>
        </>
      )}
      <SectionTitle
        title={t(
          areas.some((area) => area.photos.length > 0)
            ? "review.photosByArea"
            : "cleanings.checklist",
        )}
      />
      {areas.map((area) => (
        <AreaReviewCard key={area.id} area={area} timeZone={timezone} />
      ))}
      <PurchaseSection purchases={purchases} />
    </>
  );
};

export default ReviewDetails;
