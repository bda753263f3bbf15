import { screen } from "@testing-library/react-native";

import App from "~/app/App";

import { work } from "../support/places";
import renderApp, { mount, tap } from "../support/renderApp";
import startApp from "../support/startApp";

test("a database that cannot be opened shows an error, and Retry finds the data whole", async () => {
  const { phone, running } = await startApp({ zones: [work] });
  const open = jest
    .spyOn(running.storage.database, "open")
    .mockRejectedValue(new Error("disk I/O error"));
  await phone.restartApp();
  await mount(<App device={running.device} monitor={running.monitor} />);
  expect(screen.getByText("Your data could not be opened")).toBeOnTheScreen();

  open.mockRestore();
  await tap("Retry");

  expect(screen.getByText("Work")).toBeOnTheScreen();
});

test("a screen that crashes shows an error in place of a blank app", async () => {
  function BrokenMap() {
    throw new Error("no GPU");
  }
  await renderApp({ parts: { MapView: BrokenMap } });
  const reactReport = jest.spyOn(console, "error").mockImplementation();

  await tap("Map");

  reactReport.mockRestore();
  expect(screen.getByText("This screen went wrong")).toBeOnTheScreen();
});
