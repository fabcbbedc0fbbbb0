import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRecordId } from "../../hooks/appContext";
import { useCreateConnection, usePmsListings } from "../../hooks/calendars";
import { useFormRules } from "../../hooks/forms";
import ChoiceField from "../shared/forms/ChoiceField";
import OptionList from "../shared/OptionList";
import FormSheet from "../shared/sheets/FormSheet";
import FeedUrlFields from "./FeedUrlFields";

const AddCalendarSheet = ({ houseId, onClose }) => {
  const { t } = useTranslation();
  const id = useRecordId();
  const rules = useFormRules();
  const createConnection = useCreateConnection();
  const listings = usePmsListings().data ?? [];
  const form = useForm({ defaultValues: { kind: "ical", feedUrl: "", externalListingId: "" } });
  const kind = useWatch({ control: form.control, name: "kind" });

  const connectCalendar = ({ feedUrl, externalListingId }) =>
    createConnection({
      id,
      houseId,
      kind,
      ...(kind === "ical" ? { feedUrl } : { externalListingId }),
    });

  return (
    <FormSheet
      title={t("calendars.add")}
      form={form}
      submitLabel={t("calendars.submit")}
      onSubmit={connectCalendar}
      onClose={onClose}
    >
      {listings.length > 0 && (
        <ChoiceField
          name="kind"
          label={t("calendars.source")}
          options={["ical", "pms"].map((value) => ({
            value,
            label: t(`calendars.kinds.${value}`),
          }))}
        />
      )}
      {kind === "ical" ? (
        <FeedUrlFields />
      ) : (
        <ChoiceField
          name="externalListingId"
          rules={rules.choice}
          label={t("calendars.listing")}
          control={OptionList}
          options={listings.map((listing) => ({
            value: listing.id,
            label: listing.name,
            detail: listing.providerName,
          }))}
        />
      )}
    </FormSheet>
  );
};

export default AddCalendarSheet;
