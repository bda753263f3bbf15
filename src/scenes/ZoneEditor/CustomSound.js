import { useFormContext } from "react-hook-form";

import Choices from "~/components/Choices";
import Hint from "~/components/Hint";
import SliderRow from "~/components/SliderRow";
import Toggle from "~/components/Toggle";
import FormControl from "~/containers/FormControl";
import { VOLUME_PERCENT } from "~/rules/limits";
import { useWords } from "~/stores";

const RINGER_ICONS = {
  normal: "bell-ring-outline",
  vibrate: "vibrate",
  silent: "bell-off-outline",
};
const STARTING_MEDIA_VOLUME = 50;

export default function CustomSound({ sound }) {
  const { t } = useWords();
  const { setValue } = useFormContext();
  const asVolume = {
    as: SliderRow,
    range: VOLUME_PERCENT,
    step: 5,
    format: (percent) => t("units.percent", { percent }),
  };

  return (
    <>
      <FormControl
        as={Choices}
        name="ringerMode"
        label={t("zoneEditor.ringer")}
        options={Object.entries(RINGER_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`zoneEditor.ringerModes.${value}`),
        }))}
      />
      {sound.ringerMode === "normal" && (
        <FormControl
          {...asVolume}
          name="ringerVol"
          label={t("zoneEditor.ringerVolume")}
        />
      )}
      {sound.ringerMode === "normal" && sound.ringerVol === 0 && (
        <Hint>{t("zoneEditor.quietestRing")}</Hint>
      )}
      {sound.ringerMode === "silent" && !sound.dnd && (
        <Hint>{t("zoneEditor.silentUsesDnd")}</Hint>
      )}
      <Toggle
        label={t("zoneEditor.changeMedia")}
        value={sound.mediaVol !== null}
        onChange={(changes) =>
          setValue("mediaVol", changes ? STARTING_MEDIA_VOLUME : null, {
            shouldDirty: true,
          })
        }
      />
      {sound.mediaVol !== null && (
        <FormControl
          {...asVolume}
          name="mediaVol"
          label={t("zoneEditor.mediaVolume")}
        />
      )}
      <FormControl as={Toggle} name="dnd" label={t("zoneEditor.dnd")} />
    </>
  );
}
