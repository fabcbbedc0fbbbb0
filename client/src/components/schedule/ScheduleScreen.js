import { useTranslation } from "react-i18next";

import { useCurrentTime, useFormatter } from "../../hooks/formatter";
import { useUnreadCounts } from "../../hooks/notifications";
import { useSchedule } from "../../hooks/schedule";
import { useSession } from "../../hooks/sessions";
import { isCleaningDue, needsConfirmation } from "../../utils/cleanings";
import { groupItems } from "../../utils/collections";
import { getFirstName } from "../../utils/text";
import PushPrompt from "../notifications/PushPrompt";
import UploadProgressStrip from "../offline/UploadProgressStrip";
import Button from "../shared/Button";
import EmptyState from "../shared/EmptyState";
import IconButton from "../shared/IconButton";
import QueryList from "../shared/QueryList";
import Screen from "../shared/Screen";
import SectionTitle from "../shared/SectionTitle";
import SessionProvider from "../shared/SessionProvider";
import TabHeader from "../shared/TabHeader";
import ConfirmAllButton from "./ConfirmAllButton";
import DueCleaningCard from "./DueCleaningCard";
import RevokedLinkStrip from "./RevokedLinkStrip";
import UpcomingCleaningCard from "./UpcomingCleaningCard";

const getGreetingKey = (hour) => {
  if (hour < 12) return "schedule.goodMorning";
  return hour < 18 ? "schedule.goodAfternoon" : "schedule.goodEvening";
};

/** One title row for each house-local date, followed by its cleanings. */
const buildRows = (cleanings) =>
  groupItems(cleanings, (cleaning) => cleaning.checkoutDate).flatMap(({ key, items }) => [
    { id: key, isTitle: true },
    ...items,
  ]);

const ScheduleScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatLongDate, formatDayTitle } = useFormatter();
  const currentTime = useCurrentTime();
  const { profile } = useSession();
  const unreadCounts = useUnreadCounts();
  const query = useSchedule();
  const unconfirmedCleanings = query.data?.filter(needsConfirmation) ?? [];

  const renderRow = (row) => {
    if (row.isTitle) return <SectionTitle title={formatDayTitle(row.id)} />;
    return (
      <SessionProvider sessionId={row.cleanerId}>
        {isCleaningDue(row) || row.status === "finished" ? (
          <DueCleaningCard cleaning={row} />
        ) : (
          <UpcomingCleaningCard cleaning={row} />
        )}
      </SessionProvider>
    );
  };
  const header = (
    <TabHeader
      overline={formatLongDate(currentTime)}
      title={t(getGreetingKey(new Date(currentTime).getHours()), {
        name: getFirstName(profile.displayName),
      })}
    >
      <IconButton
        isOnDark
        icon="bell"
        label={t("notifications.title")}
        badgeCount={unreadCounts.notifications}
        onPress={() =>
          navigation.navigate("Notifications", { sessionId: unreadCounts.notifiedSessionId })
        }
      />
    </TabHeader>
  );
  const pastButton = (
    <Button
      variant="plain"
      icon="clock"
      label={t("schedule.pastCleanings")}
      onPress={() => navigation.navigate("PastCleanings")}
    />
  );

  return (
    <Screen
      header={header}
      footer={
        unconfirmedCleanings.length > 1 && <ConfirmAllButton cleanings={unconfirmedCleanings} />
      }
    >
      <RevokedLinkStrip />
      <UploadProgressStrip />
      {query.data?.length > 0 && <PushPrompt />}
      <QueryList
        query={query}
        getItems={buildRows}
        skeleton={{ blockHeight: 64 }}
        renderItem={renderRow}
        footer={pastButton}
        empty={
          <EmptyState
            icon="calendar"
            title={t("schedule.emptyTitle")}
            message={t("schedule.emptyMessage")}
          >
            {pastButton}
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default ScheduleScreen;
