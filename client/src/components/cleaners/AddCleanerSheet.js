import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRecordId } from "../../hooks/appContext";
import { useInviteCleaner } from "../../hooks/cleaners";
import { useHouses } from "../../hooks/houses";
import { useOpenSheet } from "../../hooks/sheets";
import { toggleValue } from "../../utils/collections";
import CheckRow from "../shared/CheckRow";
import Field from "../shared/forms/Field";
import RowGroup from "../shared/RowGroup";
import FormSheet from "../shared/sheets/FormSheet";
import CleanerLinkSheet from "./CleanerLinkSheet";
import CleanerProfileFields from "./CleanerProfileFields";

const AddCleanerSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const inviteCleaner = useInviteCleaner();
  const offeredHouses = (useHouses().data ?? []).filter((house) => !house.defaultCleanerId);
  const [excludedIds, setExcludedIds] = useState([]);
  const form = useForm({ defaultValues: { id: useRecordId(), displayName: "", language: "" } });

  const addCleaner = async (values) => {
    const houseIds = offeredHouses.map(({ id }) => id).filter((id) => !excludedIds.includes(id));
    openSheet(CleanerLinkSheet, await inviteCleaner({ ...values, houseIds }));
  };

  return (
    <FormSheet
      title={t("cleaners.add")}
      form={form}
      submitLabel={t("cleaners.createLink")}
      onSubmit={addCleaner}
      onClose={onClose}
    >
      <CleanerProfileFields />
      {offeredHouses.length > 0 && (
        <Field label={t("cleaners.housesToClean")}>
          <RowGroup>
            {offeredHouses.map(({ id, name }) => (
              <CheckRow
                key={id}
                label={name}
                isChecked={!excludedIds.includes(id)}
                onChange={() => setExcludedIds(toggleValue(excludedIds, id))}
              />
            ))}
          </RowGroup>
        </Field>
      )}
    </FormSheet>
  );
};

export default AddCleanerSheet;
