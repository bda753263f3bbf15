import uuid from "react-native-uuid";

import vipsRepo from "~/db/vipsRepo";

async function star({ db, device }, vip) {
  // Null means that the contact is gone from the phone.
  if ((await device.stars.isStarred(vip.lookupKey)) !== false) return;
  // Noted first, so that no star of ours can pass for one of the user's.
  await vipsRepo.save(db, { ...vip, starredByApp: true });
  await device.stars.setStarred(vip.lookupKey, true);
}

export async function starVips(context) {
  for (const vip of await vipsRepo.list(context.db)) await star(context, vip);
}

export async function addVip(context, contact) {
  const vip = { ...contact, id: uuid.v4(), starredByApp: false };
  await vipsRepo.save(context.db, vip);
  if (!context.device.abilities.canControlSound) return;
  try {
    await star(context, vip);
  } catch (error) {
    // A VIP who is listed but would not ring is worse than a failed save.
    await vipsRepo.remove(context.db, vip.id);
    throw error;
  }
}

export async function removeVip({ db, device }, vip) {
  if (vip.starredByApp) await device.stars.setStarred(vip.lookupKey, false);
  await vipsRepo.remove(db, vip.id);
}
