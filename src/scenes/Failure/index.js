import ActionButton from "~/components/ActionButton";
import Hero from "~/components/Hero";
import Hint from "~/components/Hint";
import Page from "~/components/Page";
import { useWords } from "~/stores";

export default function Failure({ kind = "screen", error, resetError }) {
  const { t } = useWords();
  return (
    <Page
      footer={<ActionButton label={t("common.retry")} onPress={resetError} />}
    >
      <Hero
        icon="alert-circle-outline"
        title={t(`failure.${kind}.title`)}
        text={t(`failure.${kind}.text`)}
      >
        <Hint selectable>{error.message}</Hint>
      </Hero>
    </Page>
  );
}
