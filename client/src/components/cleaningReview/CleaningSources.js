import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { joinDetails } from "../../utils/text";
import Avatar from "../shared/Avatar";
import ListRow from "../shared/ListRow";
import RowGroup from "../shared/RowGroup";
import SectionTitle from "../shared/SectionTitle";

/** The calendars and stays that produced the cleaning. */
const CleaningSources = ({ cleaning: { sources, reservationId } }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const describeStay = ({ checkinDate, checkoutDate, reservationCode }) =>
    joinDetails(
      t("review.stay", {
        checkin: formatShortDate(checkinDate),
        checkout: formatShortDate(checkoutDate),
      }),
      reservationCode,
    );
  return (
    <>
      <SectionTitle title={t("review.source")} />
      <RowGroup>
        {sources.map((source, index) => (
          <ListRow
            key={index}
            leading={<Avatar icon="calendar" tone="neutral" />}
            title={source.providerName}
            subtitle={describeStay(source)}
          />
        ))}
        {sources.length === 0 && (
          <ListRow
            leading={<Avatar icon={reservationId ? "calendar" : "edit-2"} tone="neutral" />}
            title={t(reservationId ? "review.stayRemoved" : "review.addedByHand")}
          />
        )}
      </RowGroup>
    </>
  );
};

export default CleaningSources;
