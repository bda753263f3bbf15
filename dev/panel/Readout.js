import { DateTime } from "luxon";

import { Group, Key, Reading } from "./controls";

export default function Readout({ phone, act, lastOpened }) {
  const { sound, playing, state } = phone;
  const { now, timeZone, sampling } = state;

  return (
    <>
      <Group title="The simulated phone">
        <Reading
          name="Ringer"
          value={`${sound.ringerMode}, ${sound.ringerVol}%`}
        />
        <Reading name="Media" value={`${sound.mediaVol}%`} />
        <Reading name="Do Not Disturb" value={sound.dnd ? "on" : "off"} />
        <Reading
          name="Clock"
          value={DateTime.fromMillis(now, { zone: timeZone }).toFormat(
            "ccc HH:mm:ss",
          )}
        />
        <Reading
          name="Polling"
          value={
            sampling ? `${sampling.intervalS} s, ${sampling.accuracy}` : "off"
          }
        />
        <Reading
          name="Playing"
          value={
            playing ? `${playing.sound} on the ${playing.output}` : "nothing"
          }
        />
        {lastOpened ? <Reading name="Last opened" value={lastOpened} /> : null}
      </Group>
      {phone.notifications.map(({ id, title, body, buttons = [] }) => (
        <Group key={id ?? title} title="Notification">
          <Reading name={title} value={body} />
          {buttons.map(({ label }) => (
            <Key
              key={label}
              label={label}
              onPress={() => act(() => phone.press(label))}
            />
          ))}
        </Group>
      ))}
    </>
  );
}
