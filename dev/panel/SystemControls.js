import { MAKERS } from "../samples";
import { Group, Key } from "./controls";

const BATTERY_LEVELS = [100, 50, 20, 15];
const PROMPTED = [
  "location",
  "preciseLocation",
  "backgroundLocation",
  "notifications",
  "dnd",
  "contacts",
  "batteryExempt",
];

export default function SystemControls({ phone, act }) {
  const { battery, access, refuses, maker } = phone.state;
  const change = (changes) => act(() => phone.change(changes));
  const toggled = (name) =>
    refuses.includes(name)
      ? refuses.filter((each) => each !== name)
      : [...refuses, name];

  return (
    <>
      <Group title="Battery">
        {BATTERY_LEVELS.map((percent) => (
          <Key
            key={percent}
            label={`${percent}%`}
            isOn={battery.percent === percent}
            onPress={() => change({ battery: { ...battery, percent } })}
          />
        ))}
        <Key
          label="Charging"
          isOn={battery.charging}
          onPress={() =>
            change({ battery: { ...battery, charging: !battery.charging } })
          }
        />
      </Group>
      <Group title="Allowed now">
        {Object.entries(access).map(([name, isOn]) => (
          <Key
            key={name}
            label={name}
            isOn={isOn}
            onPress={() => act(() => phone.setAccess({ [name]: !isOn }))}
          />
        ))}
      </Group>
      <Group title="Refuse when asked">
        {PROMPTED.map((name) => (
          <Key
            key={name}
            label={name}
            isOn={refuses.includes(name)}
            onPress={() => change({ refuses: toggled(name) })}
          />
        ))}
      </Group>
      <Group title="Maker">
        {MAKERS.map((name) => (
          <Key
            key={name}
            label={name}
            isOn={maker === name}
            onPress={() => change({ maker: name })}
          />
        ))}
      </Group>
      <Group title="Restart">
        <Key label="Kill the app" onPress={() => act(phone.restartApp)} />
        <Key label="Reboot" onPress={() => act(phone.reboot)} />
      </Group>
    </>
  );
}
