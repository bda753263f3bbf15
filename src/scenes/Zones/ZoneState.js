import Tag from "~/components/Tag";
import useNow from "~/hooks/useNow";
import { useWords } from "~/stores";

function Countdown({ to }) {
  const { t, stopwatch } = useWords();
  return (
    <Tag
      icon="timer-outline"
      label={t("zones.callIn", { left: stopwatch(to - useNow()) })}
    />
  );
}

export default function ZoneState({ visit }) {
  const { t } = useWords();
  if (visit.saveMeFireAt !== null) return <Countdown to={visit.saveMeFireAt} />;
  if (visit.saveMeFired) {
    return <Tag tone="neutral" icon="check" label={t("zones.doneForVisit")} />;
  }
  if (visit.activeSince === null) {
    return (
      <Tag tone="neutral" icon="clock-outline" label={t("zones.outOfHours")} />
    );
  }
  return <Tag icon="record-circle-outline" label={t("zones.active")} />;
}
