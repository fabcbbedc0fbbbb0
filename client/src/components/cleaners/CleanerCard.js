import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../hooks/formatter";
import { useHouses } from "../../hooks/houses";
import { spacing } from "../../styles/theme";
import { capitalizeText } from "../../utils/text";
import AsyncButton from "../shared/AsyncButton";
import Avatar from "../shared/Avatar";
import Badge from "../shared/Badge";
import Button from "../shared/Button";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";
import EqualColumns from "../shared/EqualColumns";
import MenuButton from "../shared/MenuButton";
import Row from "../shared/Row";
import SummaryTable from "../shared/SummaryTable";
import { useCleanerActions } from "./useCleanerActions";

const CleanerCard = ({ cleaner }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatElapsedTime } = useFormatter();
  const { openMenu, offerNewLink } = useCleanerActions(cleaner);
  const houseNames = (useHouses().data ?? [])
    .filter((house) => house.defaultCleanerId === cleaner.id)
    .map((house) => house.name);
  const { id, displayName, language, hasActiveLink, lastSeenAt } = cleaner;

  return (
    <Card>
      <CardHeader
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={t(`messages.readsIn.${language}`)}
        trailing={
          <Row gap={0} style={styles.trailing}>
            <Badge
              tone={hasActiveLink ? "success" : "warning"}
              label={t(hasActiveLink ? "cleaners.linkActive" : "cleaners.noLink")}
            />
            <MenuButton name={displayName} onPress={openMenu} />
          </Row>
        }
      />
      <SummaryTable
        rows={[
          [t("tabs.Houses"), houseNames.join(", ") || t("cleaners.noHouses")],
          [
            t("cleaners.lastOnline"),
            lastSeenAt ? capitalizeText(formatElapsedTime(lastSeenAt)) : t("cleaners.neverOnline"),
          ],
        ]}
      />
      <EqualColumns>
        <Button
          variant="secondary"
          isCompact
          icon="message-circle"
          label={t("messages.message")}
          onPress={() => navigation.navigate("Thread", { cleanerId: id })}
        />
        <AsyncButton
          variant="tinted"
          isCompact
          icon="link"
          label={t("cleaners.newLink")}
          onPress={offerNewLink}
        />
      </EqualColumns>
    </Card>
  );
};

const styles = StyleSheet.create({
  trailing: { marginRight: -spacing.md },
});

export default CleanerCard;
