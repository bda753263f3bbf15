import assert from "node:assert/strict";
import { test } from "node:test";

import openPreview from "./support/openPreview";
import userOf from "./support/userOf";

function journey(name, steps) {
  test(name, async () => {
    const { page, errors, close } = await openPreview();
    try {
      const user = userOf(page);
      await user.onboard();
      await steps(user, page);
      assert.deepEqual(errors, []);
    } finally {
      await close();
    }
  });
}

journey(
  "place a zone, walk in and the phone goes quiet, walk out and sound returns",
  async (user, page) => {
    await user.tap("Add zone");
    await user.holdMap({ x: 200, y: 120 });
    await user.tap("Use this place");
    await user.type("Name", "Work");
    await user.tap("Save");

    await user.onPhone("Go to Work");
    await user.phoneShows("Ringer: silent");
    await page.reload();
    await user.sees("Active now");

    await user.onPhone("1 km east");
    await user.phoneShows("Ringer: normal, 70%");
    await user.phoneShows("Media: 50%");
  },
);

journey(
  "set up home and gym, and a VIP gets through until swiped away",
  async (user, page) => {
    await user.onPhone("HomeNet");
    await user.startZone("Flat", "48.17, 11.55");
    await user.tap("Home");
    await user.tap("Link current Wi-Fi");
    await user.tap("Save");
    await user.phoneShows("Ringer: normal, 80%");

    await user.startZone("Climbing");
    await user.tap("Gym");
    await user.tap("Save");
    await user.tap("Settings");
    await user.tap(/VIP contacts/);
    await user.tap("Add");
    await user.tap("Mum");
    await user.sees("+12025550101");
    await user.phoneShows("Do Not Disturb: on");
    await user.onPhone("Mum calls");
    await user.phoneShows("Mum, vibrated");

    const { x, y } = await user.app.getByText("+12025550101").boundingBox();
    await page.mouse.move(x + 200, y);
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 10 });
    await page.mouse.up();
    await user.sees("No VIPs yet");
    await user.onPhone("Mum calls");
    await user.phoneShows("Mum, silent");
  },
);

journey("sleep on a train", async (user) => {
  await user.addAlarm("My stop", "Pasing");
  await user.tap("Arm");
  await user.sees("8.6 km away");
  await user.onPhone("Bluetooth headphones");

  await user.onPhone("Ride to My stop");
  await user.phoneShows("Playing: siren on the speaker");
  await user.tap("Stop");
  await user.sees("Disarmed");
});

journey("escape a meeting", async (user) => {
  await user.startZone("Meeting");
  await user.tap("Save Me");
  await user.type("Minutes until the call", "1");
  await user.tap("Save");
  await user.sees("Call in");

  await user.onPhone("+1 min");
  await user.phoneShows("Playing: ringtone");
  await user.tap("Answer");
  await user.tap("End");
  await user.sees("Done for this visit");
});

journey("erase everything", async (user) => {
  await user.onPhone("Sample places");
  await user.phoneShows("Ringer: silent");

  await user.tap("Settings");
  await user.tap("Erase all data");
  await user.tap("Erase");
  await user.sees("Everything was erased.");
  await user.sees("Get started");
  await user.phoneShows("Ringer: normal");
});
