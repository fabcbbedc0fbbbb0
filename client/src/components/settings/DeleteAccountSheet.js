import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAppContext } from "../../hooks/appContext";
import { useFormatMoney } from "../../hooks/formatter";
import { useBalances } from "../../hooks/ledger";
import { useSession } from "../../hooks/sessions";
import Banner from "../shared/Banner";
import PasswordField from "../shared/forms/PasswordField";
import QueryBoundary from "../shared/QueryBoundary";
import FormSheet from "../shared/sheets/FormSheet";

const DeleteAccountSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { sessionActions } = useAppContext();
  const session = useSession();
  const formatMoney = useFormatMoney();
  const balancesQuery = useBalances();
  const form = useForm({ defaultValues: { password: "" } });

  const deleteAccount = async ({ password }) => {
    await session.api.accounts.deleteAccount(password);
    await sessionActions.endSession(session);
  };

  const renderFields = ({ items }) => {
    const unpaidBalances = items.filter(({ owedCents }) => owedCents > 0);
    return (
      <>
        {unpaidBalances.length > 0 && (
          <Banner
            tone="warning"
            icon="alert-circle"
            title={t("settings.unpaidBalances")}
            message={unpaidBalances
              .map(({ cleanerName, owedCents }) => `${cleanerName}: ${formatMoney(owedCents)}`)
              .join("\n")}
          />
        )}
        <PasswordField name="password" label={t("auth.password")} returnKeyType="done" />
      </>
    );
  };

  return (
    <FormSheet
      title={t("settings.deleteAccountTitle")}
      message={t("settings.deleteAccountMessage")}
      form={form}
      submitLabel={t("settings.deleteAccount")}
      successMessage={t("settings.accountDeleted")}
      isDestructive
      onSubmit={deleteAccount}
      onClose={onClose}
    >
      <QueryBoundary query={balancesQuery} skeleton={{ cardCount: 1 }}>
        {renderFields}
      </QueryBoundary>
    </FormSheet>
  );
};

export default DeleteAccountSheet;
