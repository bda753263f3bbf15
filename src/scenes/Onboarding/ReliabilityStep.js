import { Text } from "react-native-paper";

import ActionButton from "~/components/ActionButton";
import Page from "~/components/Page";
import ReliabilityWizard from "~/containers/ReliabilityWizard";
import { useWords } from "~/stores";

export default function ReliabilityStep({ onNext }) {
  const { t } = useWords();
  return (
    <Page
      footer={<ActionButton label={t("onboarding.finish")} onPress={onNext} />}
    >
      <Text variant="headlineSmall" role="heading">
        {t("onboarding.reliabilityTitle")}
      </Text>
      <ReliabilityWizard />
    </Page>
  );
}
