import RoundButton from "~/components/RoundButton";
import Row from "~/components/Row";
import { distanceM } from "~/rules/geo";
import { measureArea } from "~/rules/mapAreas";
import { useMapAreas, useWords, useZones } from "~/stores";

export default function AreaRow({ area }) {
  const { t, distance, place } = useWords();
  const { packs, progress, remove } = useMapAreas();
  const { centre, spanM } = measureArea(area.bounds);
  const zoneName = useZones(
    ({ zones }) =>
      zones.find((zone) => distanceM(zone, centre) < spanM / 2)?.name,
  );
  const pack = packs?.find(({ id }) => id === area.id);

  const title = t("offline.around", { place: zoneName ?? place(centre) });
  const size = pack?.isComplete
    ? t("units.megabytes", { megabytes: Math.ceil(pack.bytes / 1e6) })
    : t("offline.incomplete");

  return (
    <Row
      icon="map-check"
      title={title}
      subtitle={
        packs && t("offline.summary", { distance: distance(spanM), size })
      }
      control={
        <RoundButton
          icon="delete-outline"
          label={t("offline.delete", { title })}
          disabled={progress !== null}
          onPress={() => remove(area.id)}
        />
      }
    />
  );
}
