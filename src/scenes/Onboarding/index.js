import { View } from "react-native";
import { ProgressBar, useTheme } from "react-native-paper";

import { useDevice, useSettings, useWords } from "~/stores";

import PermissionStep from "./PermissionStep";
import ReliabilityStep from "./ReliabilityStep";
import WelcomeStep from "./WelcomeStep";

function stepsFor({ canControlSound, runsOwnService }) {
  return [
    { Step: WelcomeStep },
    { Step: PermissionStep, name: "location", icon: "map-marker" },
    {
      Step: PermissionStep,
      name: "backgroundLocation",
      icon: "map-marker-path",
    },
    { Step: PermissionStep, name: "notifications", icon: "bell-ring" },
    canControlSound && {
      Step: PermissionStep,
      name: "dnd",
      icon: "minus-circle",
    },
    { Step: PermissionStep, name: "contacts", icon: "account-star" },
    runsOwnService && { Step: ReliabilityStep },
  ].filter(Boolean);
}

// Each step is a screen of the stack, so that Back goes to the one before.
export default function Onboarding({ navigation, route }) {
  const { t } = useWords();
  const { colors, dark } = useTheme();
  const steps = stepsFor(useDevice().abilities);
  const change = useSettings((settings) => settings.change);
  const index = route.params?.index ?? 0;
  const { Step, ...stepProps } = steps[index];

  const next = () =>
    index + 1 < steps.length
      ? navigation.push("Onboarding", { index: index + 1 })
      : change({ onboardingDone: true });

  return (
    <>
      <View>
        <ProgressBar
          progress={(index + 1) / steps.length}
          color={dark ? colors.primary : colors.inversePrimary}
          aria-label={t("onboarding.progress", {
            step: index + 1,
            steps: steps.length,
          })}
        />
      </View>
      <Step {...stepProps} onNext={next} />
    </>
  );
}
