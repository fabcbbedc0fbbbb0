import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/appContext";
import { useFormatter } from "../../hooks/formatter";
import { useSession } from "../../hooks/sessions";
import { buildClaimFiles, buildClaimZip } from "../../services/claimKit/claimFiles";

/** Builds and shares the files of `kit`, whose photo lists hold the owner's selection. */
export const useShareClaimKit = (kit) => {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const { api } = useSession();
  const { printer, photoFiles, sharing } = useServices();
  const [progress, setProgress] = useState(null);

  const shareKit = async (packageFiles) => {
    try {
      const locale = { t, formatter, language: i18n.language };
      const files = await buildClaimFiles(kit, {
        api,
        printer,
        photoFiles,
        locale,
        onProgress: setProgress,
      });
      await sharing.shareFile(await packageFiles(files));
    } finally {
      setProgress(null);
    }
  };
  return {
    progress,
    sharePdf: () => shareKit(({ pdf }) => pdf),
    shareZip: () => shareKit(buildClaimZip),
  };
};
