import { SafeAreaView } from "react-native-safe-area-context";

import ActionButton from "~/components/ActionButton";
import Hero from "~/components/Hero";
import Hint from "~/components/Hint";
import Page from "~/components/Page";
import { useWords } from "~/stores";
import { themedStyles } from "~/theme";

export default function Failure({ kind = "screen", error, resetError }) {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <SafeAreaView edges={["top"]} style={styles.screen}>
      <Page
        footer={<ActionButton label={t("common.retry")} onPress={resetError} />}
      >
        <Hero
          icon="alert-circle-outline"
          title={t(`failure.${kind}.title`)}
          text={t(`failure.${kind}.text`)}
        >
          <Hint selectable style={styles.cause}>
            {error.message}
          </Hint>
        </Hero>
      </Page>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cause: { textAlign: "center" },
  screen: { flex: 1, backgroundColor: colors.appBar },
}));
