import logRepo from "~/db/logRepo";
import mapAreasRepo from "~/db/mapAreasRepo";
import settingsRepo from "~/db/settingsRepo";
import vipsRepo from "~/db/vipsRepo";
import { NOTICES } from "~/rules/notices";

import runWake from "./runWake";
import { removeVip } from "./vips";

// Each thing is undone on the phone before its record goes, so a failure
// halfway leaves enough to try again. Returns how many stars had to stay.
export default async function eraseAll(context) {
  const { db, device } = context;
  await runWake(context, { commands: [{ command: "forgetEverything" }] });
  if (device.abilities.canControlSound) await device.sound.removeDndRules();

  const { contacts: canUnstar } = await device.access.read();
  const vips = await vipsRepo.list(db);
  for (const vip of vips) {
    await (canUnstar ? removeVip(context, vip) : vipsRepo.remove(db, vip.id));
  }

  for (const { id } of await mapAreasRepo.list(db)) {
    await device.offlineMaps?.remove(id);
    await mapAreasRepo.remove(db, id);
  }

  for (const { id } of Object.values(NOTICES)) await device.notices.clear(id);
  await logRepo.clear(db);
  await settingsRepo.clear(device.flags);
  // Deleted rows would otherwise linger in the file's free pages.
  await db.execAsync("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);");

  return {
    starsLeft: canUnstar ? 0 : vips.filter((vip) => vip.starredByApp).length,
  };
}
