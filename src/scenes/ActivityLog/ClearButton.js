import ConfirmedButton from "~/components/ConfirmedButton";
import HeaderButton from "~/components/HeaderButton";
import { useLog, useWords } from "~/stores";

export default function ClearButton() {
  const { t } = useWords();
  const { events, clear } = useLog();
  if (events.length === 0) return null;

  return (
    <ConfirmedButton
      as={HeaderButton}
      label={t("log.clear")}
      title={t("log.clearTitle")}
      text={t("log.clearText")}
      confirmLabel={t("log.clearConfirm")}
      onConfirm={clear}
    />
  );
}
