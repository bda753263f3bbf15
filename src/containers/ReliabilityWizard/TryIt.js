import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import Hint from "~/components/Hint";
import { PLANNED_CALL_ID } from "~/rules/calls";
import { TRIAL_DELAY } from "~/rules/trialAlarm";
import { useAlerts, useMessages, useSettings, useWords } from "~/stores";

export default function TryIt() {
  const { t } = useWords();
  const { pendingCalls, planTrialAlarm, planCall } = useAlerts();
  const lastCaller = useSettings((settings) => settings.lastCaller);
  const say = useMessages((messages) => messages.say);

  async function announce(planning) {
    if (await planning) say("reliability.tryPlanned");
  }

  return (
    <Card title={t("reliability.tryTitle")}>
      <Hint>{t("reliability.tryText")}</Hint>
      <ActionButton
        mode="outlined"
        icon="train"
        label={t("reliability.tryAlarm")}
        onPress={() => announce(planTrialAlarm(TRIAL_DELAY))}
      />
      <ActionButton
        mode="outlined"
        icon="phone-in-talk"
        label={t("reliability.tryCall")}
        disabled={pendingCalls.some(({ id }) => id === PLANNED_CALL_ID)}
        onPress={() =>
          announce(planCall({ ...lastCaller, delay: TRIAL_DELAY }))
        }
      />
    </Card>
  );
}
