import { useTranslation } from "react-i18next";

import { useRestoreCleaning } from "../../hooks/cleanings";
import { useShowToast } from "../../hooks/feedback";
import { getFirstName } from "../../utils/text";
import ExpectedPhotosBanner from "../photos/ExpectedPhotosBanner";
import AsyncButton from "../shared/AsyncButton";
import Avatar from "../shared/Avatar";
import Banner from "../shared/Banner";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import PayAnywayButton from "./PayAnywayButton";

/** A cancellation, work that arrived late, and photos that are still expected. */
const ReviewBanners = ({ cleaning }) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const restoreCleaning = useRestoreCleaning();
  const { cleanerId, cleanerName, cancelledBy, lateWork } = cleaning;
  const hasOwnLateWork = lateWork.some((work) => work.cleanerId === cleanerId);

  const restore = async () => {
    await restoreCleaning(cleaning.id);
    showToast(t("review.restored"));
  };

  return (
    <>
      {cancelledBy && (
        <Card>
          <CardHeader
            leading={<Avatar icon="x" tone="neutral" />}
            title={t("cleanings.cancelled")}
            subtitle={t(`review.cancelledBy.${cancelledBy}`)}
          />
          {cancelledBy === "owner" && (
            <AsyncButton
              variant="tinted"
              isCompact
              icon="rotate-ccw"
              label={t("review.restore")}
              onPress={restore}
            />
          )}
          {cleanerId && !hasOwnLateWork && (
            <PayAnywayButton cleaning={cleaning} cleaner={{ cleanerId, cleanerName }} />
          )}
        </Card>
      )}
      {lateWork.map((work) => (
        <Banner
          key={work.cleanerId}
          tone="warning"
          icon="alert-circle"
          title={t(work.finishedAt ? "review.lateFinish" : "review.lateWork", {
            name: getFirstName(work.cleanerName),
          })}
          message={t("review.lateWorkMessage")}
        >
          <PayAnywayButton cleaning={cleaning} cleaner={work} />
        </Banner>
      ))}
      <ExpectedPhotosBanner photos={cleaning.photos} />
    </>
  );
};

export default ReviewBanners;
