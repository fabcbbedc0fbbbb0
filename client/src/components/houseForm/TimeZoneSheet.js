import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { formatZoneName, listTimeZones } from "../../utils/dates";
import { normalizeForSearch } from "../../utils/text";
import EmptyState from "../shared/EmptyState";
import Input from "../shared/forms/Input";
import OptionRow from "../shared/OptionRow";
import Sheet from "../shared/sheets/Sheet";

const buildOption = (zone) => ({
  value: zone,
  label: formatZoneName(zone),
  detail: zone.replaceAll("_", " "),
});

/** `selectedZone`, then the zones of its continent, then the others. */
const listZonesNear = (selectedZone) => {
  const zones = listTimeZones();
  const [continent] = selectedZone.split("/");
  return [
    ...new Set([selectedZone, ...zones.filter((zone) => zone.startsWith(continent)), ...zones]),
  ];
};

const TimeZoneSheet = ({ title, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [zones] = useState(() => listZonesNear(value));
  const searchTerm = normalizeForSearch(searchText).replace(/\s+/g, "_");

  const selectZone = (zone) => {
    onChange(zone);
    onClose();
  };

  return (
    <Sheet title={title} hasOwnList onClose={onClose}>
      <View style={styles.search}>
        <Input
          label={t("houseForm.searchCity")}
          placeholder={t("houseForm.searchCity")}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <FlatList
        data={zones.filter((zone) => zone.toLowerCase().includes(searchTerm))}
        keyExtractor={(zone) => zone}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: zone }) => (
          <OptionRow
            option={buildOption(zone)}
            isSelected={zone === value}
            onPress={() => selectZone(zone)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t("houseForm.noZoneTitle")}
            message={t("houseForm.noZoneMessage")}
          />
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

export default TimeZoneSheet;
