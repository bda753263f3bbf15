import createMonitor from "~/monitor";

import createNodeStorage from "./nodeStorage";
import createSimulatedPhone from "./phone";
import saveRecords from "./records";

// The app with no screen, on a simulated phone, with some records saved.
// `app.device` and `app.monitor` are those of the process that is running now.
export default async function startHeadless(
  records,
  { phone = createSimulatedPhone(), adaptDevice = (device) => device } = {},
) {
  const storage = await createNodeStorage();
  const app = { phone, storage, db: await storage.database.open() };

  await phone.install(() => {
    app.device = adaptDevice({ ...phone.device, ...storage });
    app.monitor = createMonitor(app.device);
  });
  await app.monitor.wake();
  await saveRecords(app.monitor, phone, records);
  return app;
}
