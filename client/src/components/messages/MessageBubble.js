import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../hooks/formatter";
import { useSession } from "../../hooks/sessions";
import { colors, spacing } from "../../styles/theme";
import { joinDetails } from "../../utils/text";
import AppText from "../shared/AppText";
import Badge from "../shared/Badge";
import Row from "../shared/Row";
import TextLink from "../shared/TextLink";
import Bubble from "./Bubble";

/** The original above its translation, with the reader's language in the larger type. */
const MessageBubble = ({
  message: { senderRole, text, lang, translatedText, translationStatus, createdAt, readAt },
}) => {
  const { t, i18n } = useTranslation();
  const { formatTime } = useFormatter();
  const isOwn = useSession().role === senderRole;
  const [isOriginalShown, setIsOriginalShown] = useState(true);
  const isReadInTranslation = Boolean(translatedText) && lang !== i18n.language;
  const primaryProps = { variant: "body", color: isOwn ? colors.white : undefined };
  const secondaryProps = { variant: "detail", color: isOwn ? colors.primary[100] : undefined };

  return (
    <Bubble isOwn={isOwn}>
      {isOriginalShown && (
        <AppText selectable {...(isReadInTranslation ? secondaryProps : primaryProps)}>
          {text}
        </AppText>
      )}
      {isOriginalShown && translatedText && <View style={[styles.rule, isOwn && styles.ownRule]} />}
      {translatedText && (
        <AppText selectable {...(isReadInTranslation ? primaryProps : secondaryProps)}>
          {translatedText}
        </AppText>
      )}
      {translationStatus === "failed" && (
        <Row>
          <Badge tone="warning" label={t("translation.unavailable")} />
        </Row>
      )}
      <Row isWrapping gap={spacing.sm}>
        <AppText {...secondaryProps} variant="caption">
          {joinDetails(
            formatTime(createdAt),
            isOwn && t(readAt ? "messages.read" : "messages.sent"),
          )}
        </AppText>
        {isReadInTranslation && (
          <TextLink
            variant="badge"
            label={t(isOriginalShown ? "translation.hideOriginal" : "translation.showOriginal")}
            onPress={() => setIsOriginalShown(!isOriginalShown)}
          />
        )}
      </Row>
    </Bubble>
  );
};

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: colors.neutral[200] },
  ownRule: { backgroundColor: colors.primary[600] },
});

export default memo(MessageBubble);
