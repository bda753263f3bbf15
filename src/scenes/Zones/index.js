import ActionButton from "~/components/ActionButton";
import AddButton from "~/components/AddButton";
import CardList from "~/components/CardList";
import Hero from "~/components/Hero";
import useRoomFor from "~/hooks/useRoomFor";
import { useWords, useZones } from "~/stores";

import PendingCalls from "./PendingCalls";
import Problems from "./Problems";
import RightNow from "./RightNow";
import ZoneRow from "./ZoneRow";

export default function Zones({ navigation }) {
  const { t } = useWords();
  const zones = useZones((store) => store.zones);
  const ifRoom = useRoomFor("zone");
  const add = () =>
    ifRoom(() => navigation.navigate("PickPlace", { purpose: "zone" }));

  return (
    <>
      <CardList
        data={zones}
        renderItem={({ item }) => <ZoneRow zone={item} />}
        ListHeaderComponent={
          <>
            <PendingCalls />
            {zones.length > 0 ? <RightNow /> : <Problems />}
          </>
        }
        ListEmptyComponent={
          <Hero
            icon="map-marker-radius"
            title={t("zones.emptyTitle")}
            text={t("zones.emptyText")}
          >
            <ActionButton icon="plus" label={t("zones.add")} onPress={add} />
          </Hero>
        }
      />
      {zones.length > 0 && <AddButton label={t("zones.add")} onPress={add} />}
    </>
  );
}
