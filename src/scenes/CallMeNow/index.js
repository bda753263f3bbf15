import { FormProvider } from "react-hook-form";

import Card from "~/components/Card";
import Choices from "~/components/Choices";
import Hint from "~/components/Hint";
import AccessWarning from "~/containers/AccessWarning";
import CallerFields from "~/containers/CallerFields";
import FormControl from "~/containers/FormControl";
import FormPage from "~/containers/FormPage";
import useCheckedForm from "~/hooks/useCheckedForm";
import { CALL_DELAYS } from "~/rules/calls";
import { ringingProblems } from "~/rules/problems";
import { MINUTE, SECOND } from "~/rules/time";
import { useAccess, useAlerts, useSettings, useWords } from "~/stores";

export default function CallMeNow() {
  const { t } = useWords();
  const { access } = useAccess();
  const { lastCaller, change } = useSettings();
  const planCall = useAlerts((alerts) => alerts.planCall);
  const form = useCheckedForm("call", { ...lastCaller, delay: CALL_DELAYS[0] });

  const delayLabel = (delay) =>
    delay < MINUTE
      ? t("units.seconds", { seconds: delay / SECOND })
      : t("units.minutes", { minutes: delay / MINUTE });

  async function submit({ delay, ...caller }) {
    const isPlanned = await planCall({ delay, ...caller });
    if (isPlanned) await change({ lastCaller: caller });
    return isPlanned;
  }

  return (
    <FormProvider {...form}>
      <FormPage
        submitLabel={t("call.callMe")}
        onSubmit={submit}
        doneTab="Zones"
      >
        {ringingProblems(access).map((name) => (
          <AccessWarning key={name} name={name} />
        ))}
        <Card title={t("call.when")}>
          <FormControl
            as={Choices}
            name="delay"
            label={t("call.when")}
            options={CALL_DELAYS.map((value) => ({
              value,
              label: delayLabel(value),
            }))}
          />
          <Hint>{t("call.whenText")}</Hint>
        </Card>
        <Card title={t("call.who")}>
          <CallerFields nameField="callerName" labelField="callerLabel" />
        </Card>
      </FormPage>
    </FormProvider>
  );
}
