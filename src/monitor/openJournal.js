import worldRepo from "~/db/worldRepo";

// Holds the world during one wake, and saves what has changed when asked.
export default async function openJournal({ db, device, faults }) {
  let saved = await worldRepo.load(db);

  const journal = {
    world: saved,
    async save() {
      const events = [...journal.world.events, ...faults.takeEvents()];
      if (journal.world === saved && events.length === 0) return;

      await worldRepo.save(
        db,
        saved,
        { ...journal.world, events },
        device.clock.now(),
      );
      saved = { ...journal.world, events: [] };
      journal.world = saved;
    },
  };
  return journal;
}
