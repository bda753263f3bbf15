import worldRepo from "~/db/worldRepo";

// Holds the world during one wake, and saves what has changed when asked.
export default async function openJournal({ db, device, faults }) {
  let saved = await worldRepo.load(db);

  const journal = {
    world: saved,
    async save() {
      const faultEvents = faults.unlogged();
      const events = [...journal.world.events, ...faultEvents];
      if (journal.world === saved && events.length === 0) return;

      await worldRepo.save(
        db,
        saved,
        { ...journal.world, events },
        device.clock.now(),
      );
      faults.markLogged(faultEvents.length);
      saved = { ...journal.world, events: [] };
      journal.world = saved;
    },
  };
  return journal;
}
