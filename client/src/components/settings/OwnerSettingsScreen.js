import { useTranslation } from "react-i18next";

import { useUpdateOwner } from "../../hooks/profile";
import { useSession } from "../../hooks/sessions";
import { useOpenSheet } from "../../hooks/sheets";
import { joinDetails } from "../../utils/text";
import PushPermissionBanner from "../notifications/PushPermissionBanner";
import Avatar from "../shared/Avatar";
import Button from "../shared/Button";
import Icon from "../shared/Icon";
import ListRow from "../shared/ListRow";
import RowGroup from "../shared/RowGroup";
import Screen from "../shared/Screen";
import ScrollContent from "../shared/ScrollContent";
import SectionTitle from "../shared/SectionTitle";
import OptionSheet from "../shared/sheets/OptionSheet";
import StackHeader from "../shared/StackHeader";
import ChangePasswordSheet from "./ChangePasswordSheet";
import DeleteAccountSheet from "./DeleteAccountSheet";
import LanguageToggle from "./LanguageToggle";
import NotifyPrefsCard from "./NotifyPrefsCard";
import OwnerNameSheet from "./OwnerNameSheet";
import { buildCurrencyOptions } from "./settingOptions";
import SignOutRow from "./SignOutRow";

const OwnerSettingsScreen = () => {
  const { t } = useTranslation();
  const { profile } = useSession();
  const openSheet = useOpenSheet();
  const updateOwner = useUpdateOwner();
  const currencyOptions = buildCurrencyOptions(t);
  const currencyLabel = currencyOptions.find(({ value }) => value === profile.currency).label;

  const chooseCurrency = () =>
    openSheet(OptionSheet, {
      title: t("settings.currency"),
      message: t("settings.currencyMessage"),
      options: currencyOptions,
      value: profile.currency,
      onChange: (currency) => updateOwner({ currency }),
    });

  return (
    <Screen>
      <StackHeader title={t("tabs.Settings")} subtitle={profile.email} />
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Avatar name={profile.displayName} />}
            title={t("auth.yourName")}
            subtitle={profile.displayName}
            onPress={() => openSheet(OwnerNameSheet)}
          />
          <ListRow
            leading={<Avatar icon="dollar-sign" />}
            title={t("settings.currency")}
            subtitle={joinDetails(
              currencyLabel,
              profile.currencyLocked && t("settings.currencyLocked"),
            )}
            trailing={profile.currencyLocked ? <Icon name="lock" /> : undefined}
            onPress={profile.currencyLocked ? undefined : chooseCurrency}
          />
        </RowGroup>
        <SectionTitle title={t("settings.language")} />
        <LanguageToggle />
        <SectionTitle title={t("notifications.title")} />
        <PushPermissionBanner />
        <NotifyPrefsCard />
        <SectionTitle title={t("settings.account")} />
        <RowGroup>
          <ListRow
            leading={<Icon name="key" />}
            title={t("settings.changePassword")}
            onPress={() => openSheet(ChangePasswordSheet)}
          />
          <SignOutRow />
        </RowGroup>
        <Button
          variant="plainDanger"
          icon="trash-2"
          label={t("settings.deleteAccount")}
          onPress={() => openSheet(DeleteAccountSheet)}
        />
      </ScrollContent>
    </Screen>
  );
};

export default OwnerSettingsScreen;
