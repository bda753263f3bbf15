import decide from "~/rules/decide";

import matchPhone from "./matchPhone";
import openJournal from "./openJournal";
import readFacts from "./readFacts";

// Read, decide, save, then act. If the process dies after any step, the next
// wake finishes the job.
export default async function runWake(context, input) {
  const { device, faults } = context;
  const journal = await openJournal(context);
  const facts = await readFacts(context);
  const presses = await faults.attempt("buttons", device.presses.read, []);

  const { world, asksForFix } = decide(journal.world, facts, {
    ...input,
    presses,
  });
  journal.world = world;
  await journal.save();

  // The decision is safe now, so a failure from here on is not a failed save.
  const wake = {
    ...context,
    journal,
    facts,
    presses,
    asksForFix,
    failure: input.failure,
  };
  await faults.attempt("check", () => matchPhone(wake));
}
