import { Text } from "react-native-paper";

import { useWords } from "~/stores";

import BatteryExemption from "./BatteryExemption";
import MakerSteps from "./MakerSteps";
import SystemSwitches from "./SystemSwitches";
import TryIt from "./TryIt";

export default function ReliabilityWizard() {
  const { t } = useWords();
  return (
    <>
      <Text variant="bodyLarge">{t("reliability.intro")}</Text>
      <BatteryExemption />
      <MakerSteps />
      <SystemSwitches />
      <TryIt />
    </>
  );
}
