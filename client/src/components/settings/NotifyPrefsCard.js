import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRunAction } from "../../hooks/feedback";
import { useUpdateOwner } from "../../hooks/profile";
import { useSession } from "../../hooks/sessions";
import { sizes, spacing } from "../../styles/theme";
import AppText from "../shared/AppText";
import Checkbox from "../shared/Checkbox";
import Row from "../shared/Row";
import RowGroup from "../shared/RowGroup";
import Touchable from "../shared/Touchable";

const EVENTS = ["finished", "message", "attention"];
const CHANNELS = ["push", "email"];

const NotifyPrefsCard = () => {
  const { t } = useTranslation();
  const { notifyPrefs } = useSession().profile;
  const updateOwner = useUpdateOwner();
  const runAction = useRunAction();

  const toggleChannel = (event, channel) => {
    const channelPrefs = { ...notifyPrefs[event], [channel]: !notifyPrefs[event][channel] };
    runAction(() => updateOwner({ notifyPrefs: { ...notifyPrefs, [event]: channelPrefs } }));
  };

  return (
    <RowGroup>
      <Row gap={0} style={[styles.row, styles.heading]}>
        {CHANNELS.map((channel) => (
          <AppText key={channel} variant="caption" isCentered style={styles.column}>
            {t(`settings.channels.${channel}`)}
          </AppText>
        ))}
      </Row>
      {EVENTS.map((event) => (
        <Row key={event} gap={0} style={styles.row}>
          <AppText style={styles.label}>{t(`settings.events.${event}`)}</AppText>
          {CHANNELS.map((channel) => (
            <Touchable
              key={channel}
              role="checkbox"
              aria-label={`${t(`settings.events.${event}`)}: ${t(`settings.channels.${channel}`)}`}
              aria-checked={notifyPrefs[event][channel]}
              onPress={() => toggleChannel(event, channel)}
              style={[styles.column, styles.cell]}
            >
              <Checkbox isChecked={notifyPrefs[event][channel]} />
            </Touchable>
          ))}
        </Row>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  heading: { justifyContent: "flex-end", paddingVertical: spacing.sm },
  label: { flex: 1 },
  column: { width: 60 },
  cell: { height: sizes.control, alignItems: "center", justifyContent: "center" },
});

export default NotifyPrefsCard;
