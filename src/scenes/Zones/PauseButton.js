import { useState } from "react";

import ActionButton from "~/components/ActionButton";
import Question from "~/components/Question";
import { PAUSE_LENGTHS } from "~/rules/pause";
import { useStatus, useWords } from "~/stores";

export default function PauseButton() {
  const { t } = useWords();
  const { situation, pause, resume } = useStatus();
  const [isAsking, setAsking] = useState(false);

  function pauseFor(length) {
    setAsking(false);
    pause(length);
  }

  if (situation.pause) {
    return (
      <ActionButton icon="play" label={t("pause.resume")} onPress={resume} />
    );
  }
  if (!situation.hasSoundZones) return null;
  return (
    <>
      <ActionButton
        mode="contained-tonal"
        icon="pause"
        label={t("pause.pause")}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Question
          title={t("pause.title")}
          text={t("pause.text")}
          onCancel={() => setAsking(false)}
        >
          {PAUSE_LENGTHS.map((length) => (
            <ActionButton
              key={length}
              mode="contained-tonal"
              label={t(`pause.length.${length}`)}
              onPress={() => pauseFor(length)}
            />
          ))}
        </Question>
      )}
    </>
  );
}
