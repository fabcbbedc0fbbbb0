import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormRules, useFormSubmit } from "../../hooks/forms";
import { useOpenSheet } from "../../hooks/sheets";
import { spacing } from "../../styles/theme";
import { formatZoneName } from "../../utils/dates";
import EqualColumns from "../shared/EqualColumns";
import Footer from "../shared/Footer";
import AmountField from "../shared/forms/AmountField";
import PickerField from "../shared/forms/PickerField";
import SubmitButton from "../shared/forms/SubmitButton";
import TextField from "../shared/forms/TextField";
import TimeField from "../shared/forms/TimeField";
import ScrollContent from "../shared/ScrollContent";
import SectionTitle from "../shared/SectionTitle";
import DiscardSheet from "../shared/sheets/DiscardSheet";
import ChecklistEditor from "./ChecklistEditor";
import { toHouseRequest } from "./houseFormValues";
import SupplyEditor from "./SupplyEditor";
import TimeZoneSheet from "./TimeZoneSheet";

const HouseForm = ({ initialValues, onSave, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const rules = useFormRules();
  const [defaultValues] = useState(initialValues);
  const form = useForm({ defaultValues });
  const submission = useFormSubmit(form, (values) => onSave(toHouseRequest(values)));

  usePreventRemove(form.formState.isDirty && !submission.isSubmitting, ({ data }) =>
    openSheet(DiscardSheet, { onDiscard: () => navigation.dispatch(data.action) }),
  );

  return (
    <FormProvider {...form}>
      <ScrollContent gap={spacing.lg}>
        <TextField
          name="name"
          nextName="amount"
          rules={rules.name}
          label={t("houseForm.name")}
          placeholder={t("houseForm.namePlaceholder")}
          autoCapitalize="words"
        />
        <AmountField
          rules={rules.amountOrZero}
          label={t("houseForm.fee")}
          hint={t("houseForm.feeHint")}
        />
        <EqualColumns>
          <TimeField name="defaultCheckout" label={t("cleanings.checkout")} />
          <TimeField name="defaultCheckin" label={t("cleanings.checkin")} />
        </EqualColumns>
        <PickerField
          name="timezone"
          label={t("houseForm.timeZone")}
          icon="globe"
          formatValue={formatZoneName}
          sheet={TimeZoneSheet}
        />
        <SectionTitle title={t("run.gettingIn")} />
        <TextField
          name="address"
          nextName="entryNotes"
          rules={rules.optionalShortText}
          label={t("houseForm.address")}
          autoComplete="street-address"
        />
        <TextField
          name="entryNotes"
          rules={rules.optionalText}
          label={t("houseForm.entryNotes")}
          placeholder={t("houseForm.entryNotesPlaceholder")}
          hint={t("houseForm.entryNotesHint")}
          multiline
        />
        <ChecklistEditor />
        <SupplyEditor />
        {children}
      </ScrollContent>
      <Footer>
        <SubmitButton submission={submission} label={t("houseForm.save")} />
      </Footer>
    </FormProvider>
  );
};

export default HouseForm;
