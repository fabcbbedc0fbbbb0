import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "../../styles/theme";
import AppText from "../shared/AppText";
import Badge from "../shared/Badge";
import Row from "../shared/Row";
import TextLink from "../shared/TextLink";
import Bubble from "./Bubble";

const UnsentMessage = ({ message, outbox }) => {
  const { t } = useTranslation();
  const isSending = message.sendState === "sending";
  return (
    <View>
      <Bubble isOwn>
        <AppText selectable color={colors.white}>
          {message.text}
        </AppText>
        {isSending && (
          <AppText variant="caption" color={colors.primary[100]}>
            {t("messages.sending")}
          </AppText>
        )}
      </Bubble>
      {!isSending && (
        <Row isWrapping gap={spacing.lg} style={styles.failure}>
          <Badge tone="danger" icon="alert-circle" label={t("messages.notSent")} />
          <TextLink
            label={t("common.discard")}
            color={colors.neutral[600]}
            onPress={() => outbox.discardMessage(message)}
          />
          <TextLink label={t("common.retry")} onPress={() => outbox.sendMessage(message)} />
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  failure: { minHeight: sizes.touchTarget, alignContent: "center", justifyContent: "flex-end" },
});

export default UnsentMessage;
