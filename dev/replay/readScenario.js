import fs from "fs";
import path from "path";

import compileAssertion from "./compileAssertion";
import readTrace from "./readTrace";
import { scenarioSchema } from "./scenarioSchema";

const assertScenario = compileAssertion(scenarioSchema);

export default function readScenario(file) {
  const scenario = JSON.parse(new TextDecoder().decode(fs.readFileSync(file)));
  assertScenario(scenario, "scenario");

  const trace = scenario.trace
    ? readTrace(path.resolve(path.dirname(file), scenario.trace))
    : [];
  return { ...scenario, trace };
}
