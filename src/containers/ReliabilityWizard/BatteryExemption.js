import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import Hint from "~/components/Hint";
import { useAccess, useWords } from "~/stores";

import AccessTag from "./AccessTag";

export default function BatteryExemption() {
  const { t } = useWords();
  const { access, request } = useAccess();
  return (
    <Card title={t("reliability.batteryExempt.title")}>
      <AccessTag name="batteryExempt" />
      <Hint>{t("reliability.batteryExempt.text")}</Hint>
      {!access.batteryExempt && (
        <ActionButton
          icon="battery-check"
          label={t("reliability.batteryExempt.action")}
          onPress={() => request("batteryExempt")}
        />
      )}
    </Card>
  );
}
