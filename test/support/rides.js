import { metresFrom, stop } from "./places";
import startApp from "./startApp";

export const before = (metres) => metresFrom(stop, -metres);
export const past = (metres) => metresFrom(stop, metres);

export async function startRideAt(place, alarm = stop, options) {
  const app = await startApp({ alarms: [alarm], ...options });
  app.phone.setPosition(place);
  return app;
}
