import { useTranslation } from "react-i18next";

import Banner from "../Banner";
import Button from "../Button";
import { useAnnouncement } from "../useAnnouncement";

/** The button of a `useFormSubmit` result, below the error of its last attempt. */
const SubmitButton = ({
  submission: { submitForm, isSubmitting, canRetry, errorMessage },
  label,
  ...buttonProps
}) => {
  const { t } = useTranslation();
  useAnnouncement(errorMessage);
  return (
    <>
      {errorMessage && (
        <Banner role="alert" tone="danger" icon="alert-circle" message={errorMessage} />
      )}
      <Button
        {...buttonProps}
        label={canRetry ? t("common.retry") : label}
        isPending={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
};

export default SubmitButton;
