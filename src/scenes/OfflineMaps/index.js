import { useEffect } from "react";

import Card from "~/components/Card";
import Hero from "~/components/Hero";
import Hint from "~/components/Hint";
import Page from "~/components/Page";
import { useDevice, useMapAreas, useWords } from "~/stores";

import AreaChooser from "./AreaChooser";
import AreaRow from "./AreaRow";

function KeptAreas() {
  const { t } = useWords();
  const { areas, listPacks } = useMapAreas();

  useEffect(() => {
    listPacks();
  }, [listPacks]);

  if (areas.length === 0) return <Hint>{t("offline.empty")}</Hint>;
  return (
    <Card title={t("offline.kept")} isList>
      {areas.map((area) => (
        <AreaRow key={area.id} area={area} />
      ))}
    </Card>
  );
}

export default function OfflineMaps() {
  const { t } = useWords();
  const { offlineMaps } = useDevice();

  if (!offlineMaps) {
    return (
      <Page>
        <Hero
          icon="grid"
          title={t("offline.gridTitle")}
          text={t("offline.gridText")}
        />
      </Page>
    );
  }
  return (
    <>
      <AreaChooser />
      <Page>
        <KeptAreas />
      </Page>
    </>
  );
}
