import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useServices } from "../../hooks/appContext";
import { useOpenSheet } from "../../hooks/sheets";
import limits from "../../services/api/generated/limits.json";
import { spacing } from "../../styles/theme";
import { removeById, upsertById } from "../../utils/collections";
import AppText from "../shared/AppText";
import Button from "../shared/Button";
import Column from "../shared/Column";
import ListRow from "../shared/ListRow";
import MenuButton from "../shared/MenuButton";
import Row from "../shared/Row";
import RowGroup from "../shared/RowGroup";
import SectionTitle from "../shared/SectionTitle";
import MenuSheet from "../shared/sheets/MenuSheet";
import AreaSheet from "./AreaSheet";
import CopyHouseLink from "./CopyHouseLink";

const ChecklistEditor = () => {
  const { t } = useTranslation();
  const { createId } = useServices().crypto;
  const openSheet = useOpenSheet();
  const {
    field: { value: areas, onChange },
  } = useController({ name: "areas" });

  const editArea = (area) =>
    openSheet(AreaSheet, {
      area,
      maxItemCount:
        limits.maxChecklistItemsPerHouse -
        removeById(areas, area.id).flatMap(({ items }) => items).length,
      onSave: (editedArea) => onChange(upsertById(areas, editedArea)),
    });

  const moveArea = (area, newIndex) => {
    const otherAreas = removeById(areas, area.id);
    onChange([...otherAreas.slice(0, newIndex), area, ...otherAreas.slice(newIndex)]);
  };

  const openMenu = (area, index) =>
    openSheet(MenuSheet, {
      title: area.name,
      actions: [
        { icon: "edit-2", label: t("common.edit"), onPress: () => editArea(area) },
        index > 0 && {
          icon: "arrow-up",
          label: t("houseForm.moveUp"),
          onPress: () => moveArea(area, index - 1),
        },
        index < areas.length - 1 && {
          icon: "arrow-down",
          label: t("houseForm.moveDown"),
          onPress: () => moveArea(area, index + 1),
        },
        // Finish needs a photo of each area, so a house keeps at least one.
        areas.length > 1 && {
          icon: "trash-2",
          label: t("common.remove"),
          isDestructive: true,
          onPress: () => onChange(removeById(areas, area.id)),
        },
      ],
    });

  return (
    <Column gap={spacing.md}>
      <SectionTitle title={t("cleanings.checklist")} action={<CopyHouseLink />} />
      <RowGroup>
        {areas.map((area, index) => (
          <Row key={area.id} gap={0} style={styles.row}>
            <ListRow
              title={area.name}
              subtitle={t("houseForm.itemCount", { count: area.items.length })}
              trailing={false}
              style={styles.area}
              onPress={() => editArea(area)}
            />
            <MenuButton name={area.name} onPress={() => openMenu(area, index)} />
          </Row>
        ))}
      </RowGroup>
      {areas.length < limits.maxAreasPerHouse ? (
        <Button
          variant="dashed"
          isCompact
          icon="plus"
          label={t("houseForm.addArea")}
          onPress={() =>
            editArea({ id: createId(), name: "", items: [{ id: createId(), text: "" }] })
          }
        />
      ) : (
        <AppText variant="detail">{t("houseForm.areaLimit", limits)}</AppText>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  area: { flex: 1 },
});

export default ChecklistEditor;
