import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useServices } from "../../hooks/appContext";
import { useShowToast } from "../../hooks/feedback";
import { colors, radii, spacing } from "../../styles/theme";
import { getFirstName } from "../../utils/text";
import AppText from "../shared/AppText";
import AsyncButton from "../shared/AsyncButton";
import EqualColumns from "../shared/EqualColumns";
import Icon from "../shared/Icon";
import Row from "../shared/Row";
import Sheet from "../shared/sheets/Sheet";

const CleanerLinkSheet = ({ cleaner, url, onClose }) => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useShowToast();
  const name = getFirstName(cleaner.displayName);

  const shareLink = () =>
    sharing.shareText(
      t("cleaners.invitation", { lng: cleaner.language, name, ownerName: cleaner.ownerName, url }),
    );
  const copyLink = async () => {
    await setStringAsync(url);
    showToast(t("cleaners.linkCopied"));
  };

  const footer = (
    <EqualColumns>
      <AsyncButton variant="secondary" icon="copy" label={t("common.copy")} onPress={copyLink} />
      <AsyncButton icon="share" label={t("cleaners.shareLink")} onPress={shareLink} />
    </EqualColumns>
  );
  return (
    <Sheet
      title={t("cleaners.linkTitle", { name })}
      message={t("cleaners.linkMessage")}
      footer={footer}
      onClose={onClose}
    >
      <Row style={styles.link}>
        <Icon name="link" color={colors.primary[800]} />
        <AppText
          variant="detail"
          color={colors.primary[800]}
          numberOfLines={1}
          selectable
          style={styles.url}
        >
          {url}
        </AppText>
      </Row>
      <AppText variant="detail">{t("cleaners.linkShownOnce")}</AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  link: { padding: spacing.lg, borderRadius: radii.control, backgroundColor: colors.primary[50] },
  url: { flex: 1 },
});

export default CleanerLinkSheet;
