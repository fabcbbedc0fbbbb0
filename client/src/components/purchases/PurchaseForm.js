import { useEffect } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRecordId } from "../../hooks/appContext";
import { useDraft } from "../../hooks/drafts";
import { useShowToast } from "../../hooks/feedback";
import { useFormRules, useFormSubmit } from "../../hooks/forms";
import { useEnqueueOperation } from "../../hooks/queue";
import { spacing } from "../../styles/theme";
import { parseAmount } from "../../utils/amounts";
import { isPhotoAccepted, listSubjectPhotos } from "../../utils/cleanings";
import DraftPhotos from "../camera/DraftPhotos";
import Footer from "../shared/Footer";
import AmountField from "../shared/forms/AmountField";
import Field from "../shared/forms/Field";
import SubmitButton from "../shared/forms/SubmitButton";
import TextField from "../shared/forms/TextField";
import ScrollContent from "../shared/ScrollContent";
import PurchaseSection from "./PurchaseSection";

const PurchaseForm = ({ cleaning, onSaved }) => {
  const { t } = useTranslation();
  const rules = useFormRules();
  const showToast = useShowToast();
  const enqueueOperation = useEnqueueOperation(cleaning);
  const newId = useRecordId();
  const [draft = { id: newId, description: "", amount: "" }, setDraft] = useDraft(
    `purchase:${cleaning.id}`,
  );
  const form = useForm({ defaultValues: draft });
  const subject = { phase: "receipt", purchaseId: draft.id };
  const photoIds = listSubjectPhotos(cleaning, subject)
    .filter(isPhotoAccepted)
    .map(({ id }) => id);
  const isReceiptMissing = photoIds.length === 0;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft({ ...values }),
      }),
    [form, setDraft],
  );

  const submission = useFormSubmit(form, async ({ id, description, amount }) => {
    if (isReceiptMissing) return;
    await enqueueOperation("purchase", {
      id,
      description,
      amountCents: parseAmount(amount).cents,
      photoIds,
    });
    setDraft(undefined);
    showToast(t("purchases.saved"));
    onSaved();
  });

  return (
    <FormProvider {...form}>
      <ScrollContent gap={spacing.lg}>
        <TextField
          name="description"
          nextName="amount"
          rules={rules.text}
          label={t("purchases.description")}
          placeholder={t("purchases.descriptionPlaceholder")}
        />
        <AmountField label={t("payments.amount")} />
        <Field
          label={t("photos.phases.receipt")}
          errorMessage={
            form.formState.isSubmitted && isReceiptMissing && t("purchases.receiptRequired")
          }
        >
          <DraftPhotos
            cleaning={cleaning}
            subject={subject}
            label={t("purchases.receiptPhoto")}
            onOpenCamera={() => setDraft(form.getValues())}
          />
        </Field>
        <PurchaseSection purchases={cleaning.purchases} />
      </ScrollContent>
      <Footer>
        <SubmitButton submission={submission} label={t("purchases.submit")} />
      </Footer>
    </FormProvider>
  );
};

export default PurchaseForm;
