import { useFormContext, useWatch } from "react-hook-form";
import { Text } from "react-native-paper";

import Card from "~/components/Card";
import Choices from "~/components/Choices";
import Toggle from "~/components/Toggle";
import Warning from "~/components/Warning";
import FormControl from "~/containers/FormControl";
import { describeProfile } from "~/i18n/sentences";
import { usesDnd } from "~/rules/sound/profile";
import { PRESET_NAMES, PRESETS } from "~/rules/zones";
import { useDevice, useWords } from "~/stores";

import CustomSound from "./CustomSound";

export default function SoundFields() {
  const words = useWords();
  const { t } = words;
  const { canControlSound } = useDevice().abilities;
  const { setValue } = useFormContext();
  const [preset, ringerMode, ringerVol, mediaVol, dnd] = useWatch({
    name: ["preset", "ringerMode", "ringerVol", "mediaVol", "dnd"],
  });
  const sound = { ringerMode, ringerVol, mediaVol, dnd };

  // Custom starts from whichever preset was chosen before it.
  function fillInPreset(name) {
    for (const [field, value] of Object.entries(PRESETS[name] ?? {})) {
      setValue(field, value, { shouldDirty: true });
    }
  }

  return (
    <Card title={t("zoneEditor.soundTitle")}>
      <FormControl
        as={Choices}
        name="preset"
        label={t("zoneEditor.soundTitle")}
        options={PRESET_NAMES.map((name) => ({
          value: name,
          look: name,
          label: t(`presets.${name}`),
        }))}
        onChanged={fillInPreset}
      />
      {preset === "custom" ? (
        <CustomSound sound={sound} />
      ) : (
        <Text variant="bodyLarge">{describeProfile(sound, words)}</Text>
      )}
      {canControlSound && usesDnd(sound) ? (
        <FormControl
          as={Toggle}
          name="vipPass"
          label={t("zoneEditor.vipPass")}
          hint={t(
            ringerMode === "vibrate"
              ? "zoneEditor.vipsVibrate"
              : "zoneEditor.vipsRing",
          )}
        />
      ) : null}
      {!canControlSound && (
        <Warning icon="bell-outline" text={t("zoneEditor.remindsOnly")} />
      )}
    </Card>
  );
}
