import { useState } from "react";

import { STRANGER } from "../samples";
import { Group, Key, Reading } from "./controls";

const BY_HAND = {
  "Ringer 30%": { ringerVol: 30 },
  "Ringer 70%": { ringerVol: 70 },
  Vibrate: { ringerMode: "vibrate" },
  Mute: { ringerMode: "silent" },
  "Media 20%": { mediaVol: 20 },
  "Media 90%": { mediaVol: 90 },
};
const OUTPUTS = {
  speaker: "Speaker",
  wired: "Wired headphones",
  bluetooth: "Bluetooth headphones",
};

export default function SoundControls({ phone, act }) {
  const [lastCall, setLastCall] = useState(null);
  const { userDnd, output, contacts, inCall, ignoresVolumeWrites } =
    phone.state;
  const change = (changes) => act(() => phone.change(changes));
  const byHand = (changes) => act(() => phone.setSoundByHand(changes));

  return (
    <>
      <Group title="Change the sound by hand">
        {Object.entries(BY_HAND).map(([label, changes]) => (
          <Key key={label} label={label} onPress={() => byHand(changes)} />
        ))}
        <Key
          label="Own Do Not Disturb"
          isOn={userDnd !== null}
          onPress={() => byHand({ dnd: !userDnd })}
        />
      </Group>
      <Group title="Audio">
        {Object.entries(OUTPUTS).map(([name, label]) => (
          <Key
            key={name}
            label={label}
            isOn={output === name}
            onPress={() => change({ output: name })}
          />
        ))}
        <Key
          label="Ignore volume writes"
          isOn={ignoresVolumeWrites}
          onPress={() => change({ ignoresVolumeWrites: !ignoresVolumeWrites })}
        />
      </Group>
      <Group title="A real call comes in">
        {[...contacts, STRANGER].map(({ displayName, dialled }) => (
          <Key
            key={displayName}
            label={`${displayName} calls`}
            onPress={() =>
              setLastCall(`${displayName}, ${phone.receiveCall(dialled[0])}`)
            }
          />
        ))}
        <Key
          label="On a call"
          isOn={inCall}
          onPress={() => change({ inCall: !inCall })}
        />
        {lastCall ? <Reading name="Last call" value={lastCall} /> : null}
      </Group>
    </>
  );
}
