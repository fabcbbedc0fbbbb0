import { openURL } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { useRunAction } from "../../hooks/feedback";
import { spacing } from "../../styles/theme";
import AppText from "../shared/AppText";
import DisclosureHeader from "../shared/DisclosureHeader";
import Icon from "../shared/Icon";
import ListRow from "../shared/ListRow";
import RowGroup from "../shared/RowGroup";

const MAPS_URL_PREFIX = Platform.select({ ios: "maps:?q=", default: "geo:0,0?q=" });

/** The address and the entry notes. */
const EntryCard = ({ cleaning: { address, entryNotes, status } }) => {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [isExpanded, setIsExpanded] = useState(status === "scheduled");
  if (!address && !entryNotes) return null;

  const openMaps = () => runAction(() => openURL(MAPS_URL_PREFIX + encodeURIComponent(address)));
  return (
    <RowGroup>
      <DisclosureHeader
        icon="key"
        title={t("run.gettingIn")}
        detail={!isExpanded && t("run.gettingInDetail")}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && Boolean(address) && (
        <ListRow
          leading={<Icon name="map-pin" />}
          title={address}
          subtitle={t("run.openMaps")}
          onPress={openMaps}
        />
      )}
      {isExpanded && Boolean(entryNotes) && (
        <AppText selectable style={styles.notes}>
          {entryNotes}
        </AppText>
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  notes: { padding: spacing.lg },
});

export default EntryCard;
