const LONG_PRESS_MS = 800;

// What a person does in the preview: in the app, and to the simulated phone.
export default function userOf(page) {
  const app = page.getByTestId("app");
  const panel = page.getByTestId("panel");

  function control(scope, name) {
    const options = { name, exact: true };
    return ["button", "radio", "switch", "checkbox", "tab", "link"]
      .map((role) => scope.getByRole(role, options))
      .reduce((either, locator) => either.or(locator));
  }

  const tap = (name) => control(app, name).last().click();
  const type = (label, text) =>
    app.getByLabel(label, { exact: true }).last().fill(text);
  const sees = (text) =>
    app.getByText(text).filter({ visible: true }).first().waitFor();

  const toggleSheet = () => control(page, /simulated phone/i).click();

  async function holdMap(position) {
    await app
      .getByRole("img", { name: "Map", exact: true })
      .click({ position, delay: LONG_PRESS_MS });
  }

  return {
    app,
    tap,
    type,
    sees,
    holdMap,
    toggleSheet,
    phoneShows: (text) => panel.getByText(text).first().waitFor(),

    async onPhone(name) {
      const isSheetClosed = !(await panel.isVisible());
      if (isSheetClosed) await toggleSheet();
      await control(panel, name).click();
      if (isSheetClosed) await toggleSheet();
    },

    async onboard() {
      await tap("Get started");
      for (const step of [
        "Your location",
        "Location in the background",
        "Notifications",
        "Do Not Disturb access",
        "Contacts (optional)",
      ]) {
        await app.getByRole("heading", { name: step }).waitFor();
        await tap("Allow");
      }
      await tap("Exempt Hearabouts");
      await tap("Finish");
      await sees("No zones yet");
    },

    // With no coordinates, the zone goes where the phone is.
    async startZone(name, coordinates) {
      await tap("Add zone");
      if (coordinates) await type("Address or coordinates", coordinates);
      else await tap("Pin my position");
      await tap("Use this place");
      await type("Name", name);
    },

    async addAlarm(label, address) {
      await tap("Alarms");
      await tap("New alarm");
      await type("Address or coordinates", address);
      await tap(new RegExp(address));
      await tap("Use this place");
      await type("Label", label);
      await tap("Save");
    },
  };
}
