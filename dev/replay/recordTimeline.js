import isEqual from "fast-deep-equal";
import { SECOND } from "~/rules/time";

// Follows the activity log and the phone's sound, after every wake.
export default function recordTimeline(phone, db) {
  const start = phone.state.now;
  const timeline = [];
  let lastLogId = 0;
  let lastSound = phone.sound;
  let fixesAtFirstAlarm = null;

  function add(entry) {
    timeline.push({ t: (phone.state.now - start) / SECOND, ...entry });
  }

  async function catchUp() {
    const rows = await db.getAllAsync(
      "SELECT id, type, detail FROM log_events WHERE id > ? ORDER BY id",
      [lastLogId],
    );
    for (const { id, type, detail } of rows) {
      lastLogId = id;
      add({ type, ...JSON.parse(detail), look: undefined });
      if (type === "alarm") fixesAtFirstAlarm ??= phone.counts.fixes;
    }
    if (!isEqual(phone.sound, lastSound)) {
      add({ type: "sound", ...phone.sound });
    }
    lastSound = phone.sound;
  }

  phone.subscribe(catchUp);

  return {
    add,
    catchUp,
    // The timeline shows only the changes that the app made.
    overlookSoundChange() {
      lastSound = phone.sound;
    },
    result: () => ({
      timeline,
      fixes: fixesAtFirstAlarm ?? phone.counts.fixes,
      sound: phone.sound,
    }),
  };
}
