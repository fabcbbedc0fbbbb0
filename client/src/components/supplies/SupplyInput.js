import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormRules } from "../../hooks/forms";
import { colors } from "../../styles/theme";
import { splitList } from "../../utils/text";
import Field from "../shared/forms/Field";
import Input from "../shared/forms/Input";
import IconButton from "../shared/IconButton";

/** Free text for supply items. Commas separate several, and leaving the field adds them too. */
const SupplyInput = ({ label, onAdd }) => {
  const { t } = useTranslation();
  const rules = useFormRules();
  const [text, setText] = useState("");
  const items = splitList(text);
  const errorMessage = items.map(rules.name.validate).find((result) => result !== true);

  const addItems = () => {
    if (errorMessage || items.length === 0) return;
    onAdd(items);
    setText("");
  };
  // A phone does not blur the field when its screen closes.
  const addRemainingItems = useEffectEvent(addItems);
  useEffect(() => () => addRemainingItems(), []);

  return (
    <Field errorMessage={errorMessage}>
      <Input
        label={label}
        placeholder={label}
        value={text}
        hasError={Boolean(errorMessage)}
        returnKeyType="done"
        submitBehavior="submit"
        trailing={
          <IconButton
            icon="plus-circle"
            color={colors.primary[700]}
            label={t("common.add")}
            onPress={addItems}
          />
        }
        onChangeText={setText}
        onSubmitEditing={addItems}
        onBlur={addItems}
      />
    </Field>
  );
};

export default SupplyInput;
