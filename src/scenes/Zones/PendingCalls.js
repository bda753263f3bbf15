import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import Row from "~/components/Row";
import useNow from "~/hooks/useNow";
import { useAlerts, useWords } from "~/stores";

function PendingCall({ call }) {
  const { t, stopwatch } = useWords();
  const cancelCall = useAlerts((alerts) => alerts.cancelCall);
  const left = call.dueAt - useNow();

  return (
    <Card isList>
      <Row
        look="saveme"
        icon="phone-clock"
        title={t("call.pendingTitle", { name: call.callerName })}
        subtitle={
          left > 0
            ? t("call.pendingIn", { left: stopwatch(left) })
            : t("call.pendingWaits")
        }
        control={
          <ActionButton
            mode="text"
            label={t("common.cancel")}
            accessibilityLabel={t("call.cancel")}
            onPress={() => cancelCall(call.id)}
          />
        }
      />
    </Card>
  );
}

export default function PendingCalls() {
  const calls = useAlerts(({ pendingCalls }) => pendingCalls);
  return calls.map((call) => <PendingCall key={call.id} call={call} />);
}
