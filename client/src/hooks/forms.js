import { useState } from "react";
import { useTranslation } from "react-i18next";

import limits from "../services/api/generated/limits.json";
import { parseAmount } from "../utils/amounts";
import { useDescribeError, usePendingAction, useReportError, useShowToast } from "./feedback";
import { useFormatter } from "./formatter";

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** react-hook-form rules for each kind of input. The limits are generated from the server's. */
export const useFormRules = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  const buildTextRules = (maxLength, isRequired) => ({
    validate: (value) => {
      const length = [...value.trim()].length;
      if (isRequired && length === 0) return t("validation.required");
      return length <= maxLength || t("validation.tooLong", { maxLength, length });
    },
  });

  const buildAmountRules = (minCents) => ({
    validate: (value) => {
      const { cents, error } = parseAmount(value);
      if (error)
        return t(`validation.amount.${error}`, {
          value: value.trim(),
          digits: value.replace(/\D/g, ""),
        });
      if (cents < minCents) return t("validation.amount.zero");
      return (
        cents <= limits.maxAmountCents ||
        t("validation.amount.tooLarge", { maxAmount: formatNumber(limits.maxAmountCents / 100) })
      );
    },
  });

  return {
    choice: { required: t("validation.choice") },
    required: { validate: (value) => value !== "" || t("validation.required") },
    name: buildTextRules(limits.maxNameLength, true),
    text: buildTextRules(limits.maxTextLength, true),
    optionalText: buildTextRules(limits.maxTextLength, false),
    optionalShortText: buildTextRules(limits.maxShortTextLength, false),
    amount: buildAmountRules(1),
    amountOrZero: buildAmountRules(0),
    email: { validate: (value) => EMAIL_PATTERN.test(value) || t("validation.email") },
    newPassword: {
      validate: (value) => {
        const { length } = [...value];
        return (
          (length >= limits.minPasswordLength && length <= limits.maxPasswordLength) ||
          t("validation.password", limits)
        );
      },
    },
  };
};

/**
 * Validates `form` and awaits `onSubmit(values)`. A server error goes to the field that it names,
 * otherwise to `errorMessage`. The input is always kept.
 */
export const useFormSubmit = (form, onSubmit) => {
  const describeError = useDescribeError();
  const reportError = useReportError();
  const [error, setError] = useState(null);

  const submitValues = async (values) => {
    try {
      await onSubmit(values);
    } catch (submitError) {
      reportError(submitError);
      const fieldName = Object.keys(submitError.fieldErrors ?? {}).find(
        (name) => typeof values[name] === "string",
      );
      if (fieldName)
        form.setError(fieldName, { message: describeError(submitError) }, { shouldFocus: true });
      else setError(submitError);
    }
  };

  const [submitForm, isSubmitting] = usePendingAction(() => {
    setError(null);
    return form.handleSubmit(submitValues)();
  });
  return {
    submitForm,
    isSubmitting,
    canRetry: Boolean(error?.isTransient),
    errorMessage: error && describeError(error),
  };
};

/** `useFormSubmit` for a sheet: success closes it and shows `successMessage`, if there is one. */
export const useSheetSubmit = (form, { onSubmit, onClose, successMessage }) => {
  const showToast = useShowToast();
  return useFormSubmit(form, async (values) => {
    await onSubmit(values);
    onClose();
    if (successMessage) showToast(successMessage);
  });
};
