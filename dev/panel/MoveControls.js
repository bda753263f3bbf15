import { useEffect, useState } from "react";
import worldRepo from "~/db/worldRepo";
import { fromOffset } from "~/rules/geo";
import { HOUR, MINUTE, SECOND } from "~/rules/time";
import { EMPTY_WORLD } from "~/rules/world";

import { HIDDEN_SSID } from "../phone/access";
import { NETWORKS, START_POSITION } from "../samples";
import { Group, Key } from "./controls";

const WALKS = {
  "200 m north": { north: 200 },
  "200 m south": { north: -200 },
  "1 km east": { east: 1000 },
  "1 km west": { east: -1000 },
  "10 km north": { north: 10000 },
};
const WAITS = {
  "+10 s": 10 * SECOND,
  "+1 min": MINUTE,
  "+10 min": 10 * MINUTE,
  "+1 h": HOUR,
};
const WIFI_STATES = {
  "No Wi-Fi": null,
  ...Object.fromEntries(NETWORKS.map((name) => [name, name])),
  "Name hidden": HIDDEN_SSID,
};
const TRAIN_MPS = 20;

// The next poll is brought forward, and enough time passes to confirm an exit.
function move(phone, place) {
  phone.setPosition(place);
  phone.state.lastFixAt = null;
  return phone.wait(20 * SECOND);
}

function useWorld(monitor) {
  const [world, setWorld] = useState(EMPTY_WORLD);
  useEffect(() => {
    const load = () => monitor.read(worldRepo.load).then(setWorld);
    load();
    return monitor.subscribe(load);
  }, [monitor]);
  return world;
}

export default function MoveControls({ phone, act, monitor }) {
  const { zones, alarms } = useWorld(monitor);
  const { position, wifi, online } = phone.state;
  const goTo = (place) => act(() => move(phone, place));
  const walk = (offset) =>
    act(() =>
      move(phone, fromOffset(phone.state.position ?? START_POSITION, offset)),
    );

  return (
    <>
      <Group title="Move (a move takes 20 seconds)">
        {zones.map((zone) => (
          <Key
            key={zone.id}
            label={`Go to ${zone.name}`}
            onPress={() => goTo(zone)}
          />
        ))}
        {position &&
          alarms.map((alarm) => (
            <Key
              key={alarm.id}
              label={`Ride to ${alarm.label}`}
              onPress={() => act(() => phone.rideTo(alarm, TRAIN_MPS))}
            />
          ))}
        {Object.entries(WALKS).map(([label, offset]) => (
          <Key key={label} label={label} onPress={() => walk(offset)} />
        ))}
        <Key
          label="No signal"
          isOn={!position}
          onPress={() => goTo(position ? null : START_POSITION)}
        />
      </Group>
      <Group title="Time">
        {Object.entries(WAITS).map(([label, length]) => (
          <Key
            key={label}
            label={label}
            onPress={() => act(() => phone.wait(length))}
          />
        ))}
      </Group>
      <Group title="Network">
        {Object.entries(WIFI_STATES).map(([label, name]) => (
          <Key
            key={label}
            label={label}
            isOn={wifi === name}
            onPress={() => act(() => phone.joinWifi(name))}
          />
        ))}
        <Key
          label="Offline"
          isOn={!online}
          onPress={() => act(() => phone.change({ online: !online }))}
        />
      </Group>
    </>
  );
}
