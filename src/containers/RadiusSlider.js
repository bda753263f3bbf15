import SliderRow from "~/components/SliderRow";
import { ALARM_RADIUS_M, ZONE_RADIUS_M } from "~/rules/limits";
import { useWords } from "~/stores";

const SCALES = {
  zone: { range: ZONE_RADIUS_M, step: 10 },
  alarm: { range: ALARM_RADIUS_M, step: 50 },
};

export default function RadiusSlider({ purpose, value, onChange }) {
  const { t } = useWords();
  return (
    <SliderRow
      label={t("place.radius")}
      format={(metres) => t("units.metres", { metres })}
      value={value}
      onChange={onChange}
      {...SCALES[purpose]}
    />
  );
}
