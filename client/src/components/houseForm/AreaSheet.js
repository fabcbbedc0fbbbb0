import { useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/appContext";
import { useFormRules } from "../../hooks/forms";
import limits from "../../services/api/generated/limits.json";
import { colors } from "../../styles/theme";
import AppText from "../shared/AppText";
import Button from "../shared/Button";
import Field from "../shared/forms/Field";
import TextField from "../shared/forms/TextField";
import IconButton from "../shared/IconButton";
import FormSheet from "../shared/sheets/FormSheet";

const AreaSheet = ({ area, maxItemCount, onSave, onClose }) => {
  const { t } = useTranslation();
  const { createId } = useServices().crypto;
  const rules = useFormRules();
  const form = useForm({ defaultValues: area });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "items" });
  const saveArea = (values) =>
    onSave({ ...values, items: values.items.filter(({ text }) => text.trim()) });

  return (
    <FormSheet
      title={area.name || t("houseForm.addArea")}
      form={form}
      submitLabel={t("common.done")}
      onSubmit={saveArea}
      onClose={onClose}
    >
      <TextField
        name="name"
        rules={rules.name}
        label={t("houseForm.areaName")}
        placeholder={t("houseForm.areaPlaceholder")}
        returnKeyType="done"
      />
      <Field label={t("houseForm.items")}>
        {fields.map((field, index) => (
          <TextField
            key={field.id}
            name={`items.${index}.text`}
            rules={rules.optionalShortText}
            aria-label={t("houseForm.itemNumber", { number: index + 1 })}
            returnKeyType="done"
            trailing={
              <IconButton
                icon="x"
                size={18}
                color={colors.neutral[500]}
                label={t("houseForm.removeItem", { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
        ))}
      </Field>
      {fields.length < maxItemCount ? (
        <Button
          variant="dashed"
          isCompact
          icon="plus"
          label={t("houseForm.addItem")}
          onPress={() => append({ id: createId(), text: "" })}
        />
      ) : (
        <AppText variant="detail">{t("houseForm.itemLimit", limits)}</AppText>
      )}
    </FormSheet>
  );
};

export default AreaSheet;
