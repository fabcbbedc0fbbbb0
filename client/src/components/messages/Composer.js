import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import { useDraft } from "../../hooks/drafts";
import { useFormRules } from "../../hooks/forms";
import { colors, radii, spacing } from "../../styles/theme";
import Footer from "../shared/Footer";
import Field from "../shared/forms/Field";
import { inputStyles } from "../shared/forms/inputStyles";
import Icon from "../shared/Icon";
import Row from "../shared/Row";
import Touchable from "../shared/Touchable";

const Composer = ({ cleanerId, label, onSend }) => {
  const { t } = useTranslation();
  const rules = useFormRules();
  const [text = "", setText] = useDraft(`message:${cleanerId}`);
  const validationResult = rules.optionalText.validate(text);

  const sendText = () => {
    if (validationResult !== true || !text.trim()) return;
    onSend(text.trim());
    setText(undefined);
  };

  return (
    <Footer>
      <Field errorMessage={validationResult !== true && validationResult}>
        <Row gap={spacing.sm} style={styles.row}>
          <TextInput
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.neutral[500]}
            value={text}
            multiline
            rows={text ? undefined : 1}
            onChangeText={setText}
            style={[inputStyles.text, styles.input]}
          />
          <Touchable aria-label={t("messages.send")} onPress={sendText} style={styles.send}>
            <Icon name="arrow-up" size={22} color={colors.white} />
          </Touchable>
        </Row>
      </Field>
    </Footer>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "flex-end" },
  input: {
    minHeight: 48,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderWidth: 1,
    borderColor: colors.neutral[500],
    borderRadius: radii.sheet,
  },
  send: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.primary[700],
  },
});

export default Composer;
