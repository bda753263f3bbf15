import { MINUTE } from "~/rules/time";

import createSaboteur from "./createSaboteur";
import { ZONES } from "./days";
import { nursery, street } from "../support/places";
import startApp from "../support/startApp";

const OUTPUTS = ["wired", "bluetooth", "speaker"];

function actionsOf({ phone, command, saved }, choices) {
  const fullAccess = { ...phone.state.access };
  // A sabotaged save is refused, as it would be on a screen.
  const ask = (...values) =>
    command(...values).catch((error) =>
      expect(error.message).toMatch(/Sabotaged|dead/),
    );

  return {
    move: phone.setPosition,
    wifi: phone.joinWifi,
    async edit({ id, changes }) {
      if ((await saved()).zones.some((zone) => zone.id === id)) {
        await ask("saveZone", { id, ...changes });
      }
    },
    delete: (id) => ask("deleteZone", id),
    pause: (length) => ask("pause", length),
    resume: () => ask("resume"),
    changeByHand(changes) {
      Object.assign(choices, changes);
      return phone.setSoundByHand(changes);
    },
    plugIn: (output) => phone.change({ output }),
    ignoreWrites: (ignoresVolumeWrites) =>
      phone.change({ ignoresVolumeWrites }),
    withdraw: (name) => phone.setAccess({ [name]: false }),
    grantAll: () => phone.setAccess(fullAccess),
    kill: phone.restartApp,
    reboot: phone.reboot,
  };
}

// Lives through the steps, calling `checkAlways` after each. Then it walks out
// of every zone on a phone that works, and calls `checkOutside`.
export default async function liveDay(
  { alarms, steps },
  { checkAlways, checkOutside },
) {
  const saboteur = createSaboteur();
  const app = await startApp({
    zones: ZONES,
    alarms,
    vips: [nursery],
    adaptDevice: saboteur.adaptDevice,
  });
  const { phone } = app;
  // The last value of each thing that the user set by hand.
  const choices = {};
  const actions = actionsOf(app, choices);

  async function restartIfKilled() {
    if (saboteur.hasKilled()) await phone.restartApp();
  }

  for (const { action, trap, wait } of steps) {
    saboteur.setTrap(trap);
    await actions[action.name](action.value);
    await restartIfKilled();
    await phone.wait(wait);
    await restartIfKilled();
    await checkAlways(app, choices, alarms);
  }

  saboteur.setTrap(null);
  await actions.grantAll();
  await phone.change({ ignoresVolumeWrites: false, wifi: null });
  phone.setPosition(street);
  await phone.wait(3 * MINUTE);
  await checkAlways(app, choices, alarms);

  // Each of these lets a restore that was waiting go ahead.
  await actions.changeByHand({ dnd: false });
  for (const output of OUTPUTS) await actions.plugIn(output);
  if (choices.ringerMode) await actions.changeByHand({ ringerMode: "normal" });
  await checkOutside(app, choices);
  await app.db.closeAsync();
}
