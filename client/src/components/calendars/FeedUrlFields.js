import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormRules } from "../../hooks/forms";
import Banner from "../shared/Banner";
import Field from "../shared/forms/Field";
import LinkField from "../shared/forms/LinkField";
import SegmentedControl from "../shared/SegmentedControl";

const PLATFORMS = [
  { value: "airbnb", label: "Airbnb" },
  { value: "vrbo", label: "Vrbo" },
  { value: "booking", label: "Booking" },
];

/** The feed URL, and where each platform shows it. */
const FeedUrlFields = ({ providerName = "" }) => {
  const { t } = useTranslation();
  const rules = useFormRules();
  const [platform, setPlatform] = useState(
    PLATFORMS.find(({ label }) => providerName.startsWith(label))?.value ?? "airbnb",
  );
  const options = [...PLATFORMS, { value: "other", label: t("calendars.otherPlatform") }];
  return (
    <>
      <LinkField name="feedUrl" rules={rules.required} label={t("calendars.link")} />
      <Field label={t("calendars.whereToFind")}>
        <SegmentedControl
          label={t("calendars.whereToFind")}
          options={options}
          value={platform}
          onChange={setPlatform}
        />
        <Banner icon="help-circle" message={t(`calendars.help.${platform}`)} />
      </Field>
    </>
  );
};

export default FeedUrlFields;
