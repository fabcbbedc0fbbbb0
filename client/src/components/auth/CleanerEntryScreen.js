import { useEffect, useEffectEvent, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAppContext } from "../../hooks/appContext";
import { useFormSubmit } from "../../hooks/forms";
import { useSessions } from "../../hooks/sessions";
import { parseLinkToken } from "../../utils/cleanerLinks";
import Banner from "../shared/Banner";
import EmptyState from "../shared/EmptyState";
import LinkField from "../shared/forms/LinkField";
import SubmitButton from "../shared/forms/SubmitButton";
import Screen from "../shared/Screen";
import ScrollContent from "../shared/ScrollContent";
import StackHeader from "../shared/StackHeader";
import RetainedWorkBanner from "./RetainedWorkBanner";

/** Signs a cleaner in with the link that opened the app (`params.url`) or that she pastes. */
const CleanerEntryScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { sessionActions, sessionStore } = useAppContext();
  const isOwnerSignedIn = useSessions()[0]?.role === "owner";
  const openedUrl = route.params?.url;
  const [isLinkRejected, setIsLinkRejected] = useState(
    !openedUrl && sessionStore.getState().expiredSession?.role === "cleaner",
  );
  const form = useForm({ defaultValues: { link: openedUrl ?? "" } });

  const submission = useFormSubmit(form, async ({ link }) => {
    const wasCleaner = sessionStore.getState().sessions[0]?.role === "cleaner";
    setIsLinkRejected(false);
    try {
      await sessionActions.openCleanerLink(parseLinkToken(link));
    } catch (error) {
      if (error.code !== "invalid_link") throw error;
      form.setValue("link", "");
      setIsLinkRejected(true);
      return;
    }
    // A first session replaces the navigator instead.
    if (wasCleaner) navigation.popTo("CleanerTabs", { screen: "Schedule" });
  });

  const submitOpenedUrl = useEffectEvent((url) => {
    form.setValue("link", url);
    if (!isOwnerSignedIn) submission.submitForm();
  });
  useEffect(() => {
    if (openedUrl) submitOpenedUrl(openedUrl);
  }, [openedUrl]);

  return (
    <Screen footer={<SubmitButton submission={submission} label={t("cleanerEntry.submit")} />}>
      <StackHeader title={t("cleanerEntry.header")} />
      <FormProvider {...form}>
        <ScrollContent>
          <EmptyState
            icon={isLinkRejected ? "alert-circle" : "link"}
            tone={isLinkRejected ? "warning" : "primary"}
            title={t(isLinkRejected ? "cleanerEntry.rejectedTitle" : "cleanerEntry.title")}
            message={t(isLinkRejected ? "cleanerEntry.rejectedMessage" : "cleanerEntry.message")}
          >
            <RetainedWorkBanner />
            {isOwnerSignedIn && <Banner tone="warning" message={t("cleanerEntry.ownerWarning")} />}
            <LinkField
              name="link"
              label={t("cleanerEntry.link")}
              rules={{
                validate: (link) => Boolean(parseLinkToken(link)) || t("cleanerEntry.notALink"),
              }}
              onSubmitEditing={submission.submitForm}
            />
          </EmptyState>
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
};

export default CleanerEntryScreen;
