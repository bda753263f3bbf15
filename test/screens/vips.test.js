import { fireEvent, screen } from "@testing-library/react-native";

import { nursery } from "../support/places";
import renderApp, {
  control,
  openSetting,
  settle,
  tap,
} from "../support/renderApp";

async function openVips(details, options) {
  const app = await renderApp(options);
  const contact = await app.phone.addContact({ ...nursery, ...details });
  app.phone.user.pickContact = async () => contact;
  await openSetting("VIP contacts");
  return { ...app, isStarred: () => app.phone.state.contacts[0].starred };
}

test("a picked contact is listed with E.164 numbers", async () => {
  await openVips({ numbers: ["(202) 555-0101", "+1 202 555 0101", "611"] });

  await tap("Add");

  expect(screen.getByText("+12025550101, 611")).toBeOnTheScreen();
});

test("removing a VIP takes away the star that the app gave", async () => {
  const { isStarred } = await openVips();
  await tap("Add");
  expect(isStarred()).toBe(true);

  await tap("Remove Nursery");

  expect(isStarred()).toBe(false);
});

test("a VIP who was already a favourite keeps the star", async () => {
  const { isStarred } = await openVips({ starred: true });
  await tap("Add");

  await tap("Remove Nursery");

  expect(isStarred()).toBe(true);
});

test("a swipe removes a VIP", async () => {
  await openVips();
  await tap("Add");

  await settle(() => fireEvent(screen.getByText("Nursery"), "swipeableOpen"));

  expect(screen.getByText("No VIPs yet")).toBeOnTheScreen();
});

test("the same contact is not added twice", async () => {
  await openVips();
  await tap("Add");

  await tap("Add");

  expect(screen.getByText("Nursery is already a VIP.")).toBeOnTheScreen();
  expect(screen.getAllByText("Nursery")).toHaveLength(1);
});

test("a contact who could not be starred is not listed", async () => {
  const { phone } = await openVips();
  jest
    .spyOn(phone.device.stars, "setStarred")
    .mockRejectedValue(new Error("read-only account"));

  await tap("Add");

  expect(screen.getByText(/read-only account/)).toBeOnTheScreen();
  expect(screen.getByText("No VIPs yet")).toBeOnTheScreen();
});

test("with contacts refused, it explains and links to settings", async () => {
  await openVips(
    {},
    { access: { contacts: false }, state: { refuses: ["contacts"] } },
  );

  await tap("Add");

  expect(screen.getByText("Contacts are not allowed")).toBeOnTheScreen();
  expect(control("Open settings")).toBeOnTheScreen();
});
