import { screen } from "@testing-library/react-native";

import { HOUR, MINUTE, SECOND } from "~/rules/time";

import { party } from "../support/places";
import renderApp, { field, tap, type } from "../support/renderApp";

async function askForCall(delay) {
  const app = await renderApp();
  await tap("Call me now");
  await type("Caller name", "Robin");
  await tap(delay);
  await tap("Call me");
  return app;
}

async function receiveCall() {
  const app = await askForCall("10 s");
  await app.phone.wait(10 * SECOND);
  return app;
}

test.each([
  ["10 s", 10 * SECOND],
  ["1 min", MINUTE],
  ["5 min", 5 * MINUTE],
])("Call me now rings after %s, with no zone", async (label, delay) => {
  const { phone } = await askForCall(label);

  await phone.wait(delay - SECOND);
  expect(phone.playing).toBeNull();
  await phone.wait(SECOND);

  expect(screen.getByRole("heading", { name: "Robin" })).toBeOnTheScreen();
});

test("a call that was asked for survives a reboot", async () => {
  const { phone } = await askForCall("5 min");
  await phone.change({ inFront: false });

  await phone.reboot();
  await phone.wait(5 * MINUTE);

  expect(phone.playing.sound).toBe("ringtone");
});

test("the caller is remembered for next time", async () => {
  await askForCall("5 min");

  await tap("Call me now");

  expect(field("Caller name")).toHaveDisplayValue("Robin");
});

test("a pending call can be cancelled", async () => {
  const { phone, log } = await askForCall("1 min");

  await tap("Cancel the call");
  await phone.wait(HOUR);

  expect(await log()).toEqual(["Cancelled the call from Robin"]);
});

describe("in a Save Me zone", () => {
  async function arriveAtParty() {
    const app = await renderApp({ zones: [party] });
    await app.phone.setPosition(party);
    await app.phone.wait(20 * SECOND);
    return app;
  }

  test("the zone's row counts down", async () => {
    await arriveAtParty();

    expect(screen.getByText("Call in 00:40")).toBeOnTheScreen();
  });

  test("the call can be cancelled for this visit", async () => {
    const { phone, log } = await arriveAtParty();

    await tap("Cancel the call");
    await phone.wait(5 * MINUTE);

    expect(await log()).toEqual([
      "Entered Party",
      "Cancelled the call from Robin",
    ]);
  });
});

test("the call's screen carries nothing of ours", async () => {
  await receiveCall();

  expect(screen.queryByText(/fake|save me|hearabouts|zone/i)).toBeNull();
});

test("Answer stops the ringtone and starts an in-call timer", async () => {
  const { phone } = await receiveCall();

  await tap("Answer");
  await phone.wait(65 * SECOND);

  expect(phone.playing).toBeNull();
  expect(screen.getByText("01:05")).toBeOnTheScreen();
});

test.each([[["Decline"]], [["Answer", "End"]]])(
  "%j ends the call",
  async (buttons) => {
    const { phone } = await receiveCall();

    for (const button of buttons) await tap(button);

    expect(phone.playing).toBeNull();
    expect(screen.queryByText("Robin")).toBeNull();
  },
);
