import { useState } from "react";

import Card from "~/components/Card";
import SliderRow from "~/components/SliderRow";
import Toggle from "~/components/Toggle";
import { BATTERY_THRESHOLD_PERCENT } from "~/rules/limits";
import { useSettings, useWords } from "~/stores";

export default function BatterySaver() {
  const { t } = useWords();
  const { batterySaver, batteryThreshold, change } = useSettings();
  // The thumb would jump back if it waited for each save.
  const [unsaved, setUnsaved] = useState(null);

  async function setThreshold(percent) {
    setUnsaved(percent);
    if (!(await change({ batteryThreshold: percent }))) setUnsaved(null);
  }

  return (
    <Card title={t("settings.battery")}>
      <Toggle
        label={t("settings.saver")}
        hint={t("settings.saverText")}
        value={batterySaver}
        onChange={(value) => change({ batterySaver: value })}
      />
      {batterySaver ? (
        <SliderRow
          label={t("settings.threshold")}
          range={BATTERY_THRESHOLD_PERCENT}
          step={5}
          format={(percent) => t("units.percent", { percent })}
          value={unsaved ?? batteryThreshold}
          onChange={setThreshold}
        />
      ) : null}
    </Card>
  );
}
