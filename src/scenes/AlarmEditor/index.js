import ActionButton from "~/components/ActionButton";
import Card from "~/components/Card";
import Choices from "~/components/Choices";
import Hint from "~/components/Hint";
import Toggle from "~/components/Toggle";
import EditorPage from "~/containers/EditorPage";
import FormControl from "~/containers/FormControl";
import FormText from "~/containers/FormText";
import PlaceFields from "~/containers/PlaceFields";
import useCheckedForm from "~/hooks/useCheckedForm";
import useEditedRecord from "~/hooks/useEditedRecord";
import { ALARM_DEFAULTS, ALARM_SOUNDS } from "~/rules/alarms";
import { useAlarms, useDevice, useWords } from "~/stores";

const SOUND_ICONS = {
  siren: "alarm-light-outline",
  bell: "bell-outline",
  beep: "pulse",
};

export default function AlarmEditor() {
  const { t } = useWords();
  const { canControlSound } = useDevice().abilities;
  const store = useAlarms();
  const { id, original, place, others } = useEditedRecord(store.alarms);
  const form = useCheckedForm(
    "alarm",
    original ?? { ...ALARM_DEFAULTS, ...place },
    others,
  );

  return (
    <EditorPage
      purpose="alarm"
      form={form}
      id={id}
      savedName={original?.label}
      store={store}
    >
      <Card>
        <FormText name="label" label={t("alarmEditor.label")} />
        <FormControl
          as={Toggle}
          name="ringEarly"
          label={t("alarmEditor.ringEarly")}
          hint={t("alarmEditor.ringEarlyText")}
        />
      </Card>
      <Card title={t("alarmEditor.sound")}>
        <FormControl
          as={Choices}
          name="sound"
          label={t("alarmEditor.sound")}
          options={ALARM_SOUNDS.map((value) => ({
            value,
            icon: SOUND_ICONS[value],
            label: t(`alarmEditor.sounds.${value}`),
          }))}
        />
        <Hint>
          {t(
            canControlSound
              ? "alarmEditor.soundText"
              : "alarmEditor.soundTextLimited",
          )}
        </Hint>
        <ActionButton
          mode="outlined"
          icon="play"
          label={t("alarmEditor.preview")}
          onPress={() => store.preview(form.getValues("sound"))}
        />
      </Card>
      <PlaceFields purpose="alarm" />
    </EditorPage>
  );
}
