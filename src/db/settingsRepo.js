import { DEFAULT_SETTINGS } from "~/rules/settings";

const KEY = "settings";

async function load(flags) {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(await flags.getItem(KEY)) };
}

async function change(flags, changes) {
  await flags.setItem(
    KEY,
    JSON.stringify({ ...(await load(flags)), ...changes }),
  );
}

function clear(flags) {
  return flags.removeItem(KEY);
}

export default { load, change, clear };
