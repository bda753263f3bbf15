import { registerRootComponent } from "expo";
import { Suspense } from "react";

import Workbench from "./panel/Workbench";
import startSimulation from "./startSimulation";

const simulation = startSimulation();

registerRootComponent(() => (
  <Suspense>
    <Workbench starting={simulation} />
  </Suspense>
));
