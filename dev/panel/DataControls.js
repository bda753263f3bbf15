import { useState } from "react";

import fillToLimits from "../fillToLimits";
import saveRecords from "../records";
import { SAMPLE_RECORDS, START_POSITION } from "../samples";
import { Group, Key, Reading } from "./controls";

export default function DataControls({ phone, act, monitor }) {
  const [status, setStatus] = useState(null);

  function load(save) {
    setStatus("loading");
    act(() => save().then(() => setStatus("loaded")));
  }

  async function saveSamples() {
    await monitor.command("forgetEverything");
    await saveRecords(monitor, phone, SAMPLE_RECORDS);
  }

  return (
    <Group title="Replace the zones and alarms">
      <Key label="Sample places" onPress={() => load(saveSamples)} />
      <Key
        label="Fill to the limits"
        onPress={() =>
          load(() => fillToLimits({ monitor, phone }, START_POSITION))
        }
      />
      {status ? <Reading name="Data" value={status} /> : null}
    </Group>
  );
}
