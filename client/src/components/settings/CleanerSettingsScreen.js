import { useTranslation } from "react-i18next";

import { useQueueEntries } from "../../hooks/queue";
import { useSession, useSessions } from "../../hooks/sessions";
import PushPermissionBanner from "../notifications/PushPermissionBanner";
import Avatar from "../shared/Avatar";
import Icon from "../shared/Icon";
import ListRow from "../shared/ListRow";
import RowGroup from "../shared/RowGroup";
import Screen from "../shared/Screen";
import ScrollContent from "../shared/ScrollContent";
import SectionTitle from "../shared/SectionTitle";
import TabHeader from "../shared/TabHeader";
import LanguageToggle from "./LanguageToggle";
import SignOutRow from "./SignOutRow";

const CleanerSettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const sessions = useSessions();
  const { profile } = useSession();
  const count = useQueueEntries().length;

  return (
    <Screen header={<TabHeader overline={profile.displayName} title={t("tabs.Settings")} />}>
      <ScrollContent>
        <PushPermissionBanner />
        <SectionTitle title={t("settings.language")} />
        <LanguageToggle />
        <SectionTitle title={t("settings.owners")} />
        <RowGroup>
          {sessions.map(({ id, profile: { ownerName } }) => (
            <ListRow key={id} leading={<Avatar name={ownerName} />} title={ownerName} />
          ))}
          <ListRow
            leading={<Avatar icon="plus" tone="neutral" />}
            title={t("settings.addOwner")}
            subtitle={t("settings.addOwnerHint")}
            onPress={() => navigation.navigate("CleanerEntry")}
          />
        </RowGroup>
        <SectionTitle title={t("settings.thisPhone")} />
        <RowGroup>
          <ListRow
            leading={<Icon name="upload-cloud" />}
            title={t("queue.title")}
            subtitle={t("queue.entryCount", { count })}
            onPress={() => navigation.navigate("Queue")}
          />
          <SignOutRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};

export default CleanerSettingsScreen;
