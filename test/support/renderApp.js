import { act, fireEvent, render, screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import App from "~/app/App";
import GridMap from "~/containers/GridMap";

import fakeGeocoder from "./fakeGeocoder";
import { street } from "./places";
import startApp from "./startApp";

// Enough for any transition to end.
const ANIMATION_MS = 1000;

beforeEach(() => jest.useFakeTimers());

// Lets the screen's own timers run. The phone's clock is moved by `phone.wait`.
export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function settle(action) {
  const result = await act(async () => action());
  await pass(0);
  await pass(ANIMATION_MS);
  return result;
}

export const control = (name) =>
  screen.getByRole(/^(button|radio|switch|checkbox|tab)$/, { name });
export const tap = (name) =>
  settle(() => {
    fireEvent.press(control(name));
  });
export const field = (label) => screen.getByLabelText(label);
export const type = (label, text) =>
  settle(() => fireEvent.changeText(field(label), text));
export const slide = (label, value) =>
  settle(() => fireEvent(field(label), "valueChange", value));

export async function layOutMap() {
  const layout = { width: 400, height: 400 };
  await settle(() =>
    fireEvent(screen.getByRole("img", { name: "Map" }), "layout", {
      nativeEvent: { layout },
    }),
  );
}

export async function holdMap(point = { x: 200, y: 100 }) {
  await layOutMap();
  await settle(() =>
    fireGestureHandler(getByGestureTestId("map-long-press"), [point]),
  );
}

export async function openNewZone() {
  await tap("Add zone");
  await tap("Pin my position");
  await tap("Use this place");
}

export async function openSetting(title) {
  await tap("Settings");
  await tap(new RegExp(title));
}

// Whatever is done to this phone, the screen has caught up by the time it resolves.
function withScreen(phone) {
  return new Proxy(phone, {
    get: (_, name) =>
      typeof phone[name] === "function"
        ? (...values) => settle(() => phone[name](...values))
        : phone[name],
  });
}

export function mount(element) {
  render(element);
  return settle(() => {});
}

// The whole app, open on a simulated phone that stands in the street.
export default async function renderApp({ state, parts, ...options } = {}) {
  const position = { ...street, accuracy: 10 };
  const app = await startApp({
    ...options,
    state: { inFront: true, position, ...state },
    adaptDevice: (device) => ({
      ...device,
      MapView: GridMap,
      geocoder: fakeGeocoder,
      ...parts,
    }),
  });
  await mount(
    <App device={app.running.device} monitor={app.running.monitor} />,
  );
  return { ...app, phone: withScreen(app.phone) };
}
