import { useNavigation } from "@react-navigation/native";

import Warning from "~/components/Warning";
import AccessWarning from "~/containers/AccessWarning";
import { zoneAccessProblems } from "~/rules/problems";
import { useAccess, useStatus, useWords, useZones } from "~/stores";

export default function Problems() {
  const { t, time } = useWords();
  const navigation = useNavigation();
  const { access } = useAccess();
  const zones = useZones((store) => store.zones);
  const { gap, failures, checkNow, dismissGap } = useStatus();
  const failedTasks = [
    ...new Set(failures.map((failure) => t(`tasks.${failure}`))),
  ];

  function mendGap() {
    navigation.navigate("Reliability");
    dismissGap();
  }

  return (
    <>
      {zoneAccessProblems(zones, access).map((name) => (
        <AccessWarning key={name} name={name} />
      ))}
      {failedTasks.length > 0 && (
        <Warning
          title={t("now.failedTitle")}
          text={t("now.failedText", {
            tasks: failedTasks.join(t("common.or")),
          })}
          actionLabel={t("common.retry")}
          onAction={checkNow}
        />
      )}
      {gap ? (
        <Warning
          title={t("now.gapTitle")}
          text={t("now.gapText", { hours: gap.hours, time: time(gap.endedAt) })}
          actionLabel={t("now.gapAction")}
          onAction={mendGap}
        />
      ) : null}
    </>
  );
}
