import Warning from "~/components/Warning";
import { useAccess, useWords } from "~/stores";

// Says what stops working without a permission or a switch, and leads to it.
export default function AccessWarning({ name }) {
  const { t } = useWords();
  const { openSettings } = useAccess();
  const hasSettingsPage = name !== "playServices";

  return (
    <Warning
      title={t(`access.${name}.missing`)}
      text={t(`access.${name}.without`)}
      actionLabel={t("access.openSettings")}
      onAction={hasSettingsPage ? () => openSettings(name) : null}
    />
  );
}
