import { useNavigation } from "@react-navigation/native";

import Card from "~/components/Card";
import Row from "~/components/Row";
import { useDevice, useWords } from "~/stores";

const ICONS = {
  Vips: "account-star",
  Reliability: "shield-check",
  ActivityLog: "history",
  OfflineMaps: "map-check",
  Privacy: "lock",
};

export default function Links() {
  const { t } = useWords();
  const navigation = useNavigation();
  const { runsOwnService } = useDevice().abilities;
  const scenes = Object.keys(ICONS).filter(
    (scene) => runsOwnService || scene !== "Reliability",
  );

  return (
    <Card isList>
      {scenes.map((scene) => (
        <Row
          key={scene}
          icon={ICONS[scene]}
          title={t(`titles.${scene}`)}
          subtitle={t(`settings.links.${scene}`)}
          onPress={() => navigation.navigate(scene)}
        />
      ))}
    </Card>
  );
}
