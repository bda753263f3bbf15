import decide from "~/rules/decide";

import matchPhone from "./matchPhone";
import openJournal from "./openJournal";
import readFacts from "./readFacts";

// Read, decide, save, then act. If the process dies after any step, the next
// wake finishes the job.
export default async function runWake(
  context,
  { commands = [], failure, ...input },
) {
  const { device, faults } = context;
  if (failure) faults.record(failure.part, failure.error);
  const journal = await openJournal(context);
  const facts = await readFacts(context);
  const presses = await faults.attempt("buttons", device.presses.read, []);

  const { world, asksForFix } = decide(journal.world, facts, {
    ...input,
    commands: [...presses, ...commands],
  });
  journal.world = world;
  await journal.save();

  // The decision is safe now, so a failure from here on is not a failed save.
  await faults.attempt("check", () =>
    matchPhone(
      { ...context, journal, facts },
      { asksForFix, pressCount: presses.length },
    ),
  );
}
