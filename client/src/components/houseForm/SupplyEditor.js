import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import limits from "../../services/api/generated/limits.json";
import { colors, radii, sizes, spacing } from "../../styles/theme";
import { toggleValue } from "../../utils/collections";
import { mergeIgnoringCase } from "../../utils/text";
import AppText from "../shared/AppText";
import Column from "../shared/Column";
import Field from "../shared/forms/Field";
import Icon from "../shared/Icon";
import Row from "../shared/Row";
import SectionTitle from "../shared/SectionTitle";
import Touchable from "../shared/Touchable";
import SupplyInput from "../supplies/SupplyInput";

const SupplyEditor = () => {
  const { t } = useTranslation();
  const {
    field: { value: items, onChange },
    fieldState: { error },
  } = useController({
    name: "supplyItems",
    rules: {
      validate: (value) =>
        value.length <= limits.maxSupplyItemsPerHouse || t("houseForm.supplyLimit", limits),
    },
  });

  return (
    <Column gap={spacing.md}>
      <SectionTitle title={t("houseForm.supplies")} />
      <Field hint={t("houseForm.suppliesHint")} errorMessage={error?.message}>
        <Row isWrapping gap={spacing.sm}>
          {items.map((item) => (
            <Touchable
              key={item}
              aria-label={t("common.removeNamed", { name: item })}
              onPress={() => onChange(toggleValue(items, item))}
              style={styles.chip}
            >
              <AppText variant="label" color={colors.neutral[700]} style={styles.label}>
                {item}
              </AppText>
              <Icon name="x" size={16} />
            </Touchable>
          ))}
        </Row>
      </Field>
      <SupplyInput
        label={t("houseForm.addSupply")}
        onAdd={(newItems) => onChange(mergeIgnoringCase(items, newItems))}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.neutral[200],
    borderRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  label: { flexShrink: 1 },
});

export default SupplyEditor;
