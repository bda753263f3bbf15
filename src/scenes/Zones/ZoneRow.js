import { useNavigation } from "@react-navigation/native";

import Card from "~/components/Card";
import Hint from "~/components/Hint";
import Row from "~/components/Row";
import Toggle from "~/components/Toggle";
import { describeHours, describeProfile } from "~/i18n/sentences";
import { lookOf } from "~/rules/zones";
import { useWords, useZones } from "~/stores";

import ZoneState from "./ZoneState";

export default function ZoneRow({ zone }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const setEnabled = useZones((zones) => zones.setEnabled);
  const visit = useZones(({ visits }) => visits[zone.id]);

  const summary =
    zone.kind === "saveme"
      ? t("zones.saveMeSummary", {
          name: zone.fakeCallerName,
          minutes: zone.saveMeMinutes,
        })
      : describeProfile(zone, words);

  return (
    <Card isList>
      <Row
        look={lookOf(zone)}
        title={zone.name}
        subtitle={summary}
        hint={t("common.opensEditor")}
        onPress={() => navigation.navigate("ZoneEditor", { id: zone.id })}
        control={
          <Toggle
            isBare
            label={zone.name}
            value={zone.enabled}
            onChange={(isOn) => setEnabled(zone.id, isOn)}
          />
        }
      >
        {zone.hours ? <Hint>{describeHours(zone.hours, words)}</Hint> : null}
        {visit?.inside ? <ZoneState visit={visit} /> : null}
      </Row>
    </Card>
  );
}
