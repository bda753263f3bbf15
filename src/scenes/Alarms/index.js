import ActionButton from "~/components/ActionButton";
import AddButton from "~/components/AddButton";
import CardList from "~/components/CardList";
import Hero from "~/components/Hero";
import Question from "~/components/Question";
import AccessWarning from "~/containers/AccessWarning";
import useRoomFor from "~/hooks/useRoomFor";
import { alarmAccessProblems } from "~/rules/problems";
import { useAccess, useAlarms, useWords } from "~/stores";

import AlarmRow from "./AlarmRow";

export default function Alarms({ navigation }) {
  const { t } = useWords();
  const { access } = useAccess();
  const { alarms, unconfirmed, confirmArming, cancelArming } = useAlarms();
  const ifRoom = useRoomFor("alarm");
  const add = () =>
    ifRoom(() => navigation.navigate("PickPlace", { purpose: "alarm" }));

  return (
    <>
      <CardList
        data={alarms}
        renderItem={({ item }) => <AlarmRow alarm={item} />}
        ListHeaderComponent={
          <>
            {alarmAccessProblems(access).map((name) => (
              <AccessWarning key={name} name={name} />
            ))}
          </>
        }
        ListEmptyComponent={
          <Hero
            look="alarm"
            title={t("alarms.emptyTitle")}
            text={t("alarms.emptyText")}
          >
            <ActionButton icon="plus" label={t("alarms.add")} onPress={add} />
          </Hero>
        }
      />
      {alarms.length > 0 && <AddButton label={t("alarms.add")} onPress={add} />}
      {unconfirmed ? (
        <Question
          title={t("alarms.armTitle", { name: unconfirmed.alarm.label })}
          text={unconfirmed.warnings
            .map((warning) => t(`alarms.warnings.${warning}`))
            .join("\n\n")}
          confirmLabel={t("alarms.armAnyway")}
          onConfirm={confirmArming}
          onCancel={cancelArming}
        />
      ) : null}
    </>
  );
}
