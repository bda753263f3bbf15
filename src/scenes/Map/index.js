import PlacePicker from "~/containers/PlacePicker";
import useRoomFor from "~/hooks/useRoomFor";

export default function MapScene({ navigation }) {
  const ifRoom = useRoomFor("zone");
  return (
    <PlacePicker
      purpose="zone"
      onPick={(place) =>
        ifRoom(() => navigation.navigate("ZoneEditor", { place }))
      }
    />
  );
}
