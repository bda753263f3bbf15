const PARTS_THAT_CAN_FAIL = [
  "access",
  "alerts",
  "background",
  "battery",
  "flags",
  "location",
  "notices",
  "presses",
  "sound",
  "stars",
  "system",
  "wifi",
];

// Makes the nth call to the phone or the database fail, or the process die there.
export default function createSaboteur() {
  let trap = null;
  let process;

  function spring(owner) {
    if (trap && --trap.callsLeft === 0) {
      owner.isDead = trap.kills;
      trap = null;
      throw new Error("Sabotaged");
    }
    // Nothing that a dead process tries has any effect.
    if (owner.isDead) throw new Error("The process is dead");
  }

  function rig(part, owner) {
    const rigged = Object.entries(part).map(([name, call]) => [
      name,
      async (...values) => {
        spring(owner);
        return call(...values);
      },
    ]);
    return Object.fromEntries(rigged);
  }

  return {
    adaptDevice(device) {
      const owner = { isDead: false };
      process = owner;
      return {
        ...device,
        ...Object.fromEntries(
          PARTS_THAT_CAN_FAIL.map((name) => [name, rig(device[name], owner)]),
        ),
        database: {
          open: async () => rig(await device.database.open(), owner),
        },
      };
    },
    setTrap(next) {
      trap = next && { ...next };
    },
    hasKilled: () => process.isDead,
  };
}
