import { useTranslation } from "react-i18next";

import { useFormatMoney } from "../../hooks/formatter";
import { needsConfirmation } from "../../utils/cleanings";
import TurnoverWindow from "../cleanings/TurnoverWindow";
import ConfirmationButtons from "../schedule/ConfirmationButtons";
import AppText from "../shared/AppText";
import Card from "../shared/Card";
import CardHeader from "../shared/CardHeader";

const ConfirmationCard = ({ cleaning }) => {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <Card>
      <CardHeader
        title={t(
          needsConfirmation(cleaning)
            ? "run.canYouCome"
            : `run.answers.${cleaning.confirmationStatus}`,
        )}
        trailing={<AppText variant="strong">{formatMoney(cleaning.feeCents)}</AppText>}
      />
      <TurnoverWindow cleaning={cleaning} />
      <ConfirmationButtons cleaning={cleaning} />
    </Card>
  );
};

export default ConfirmationCard;
