import Mapbox from "@rnmapbox/maps";
import { fireEvent, screen } from "@testing-library/react-native";

import createMapParts from "~/device/map";
import { distanceM } from "~/rules/geo";

import { work } from "../support/places";
import renderApp, { settle, tap } from "../support/renderApp";

jest.mock("@rnmapbox/maps", () => ({
  __esModule: true,
  default: {
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
    offlineManager: { createPack: jest.fn() },
  },
  Camera: () => null,
  ...Object.fromEntries(
    [
      "MapView",
      "MarkerView",
      "StyleImport",
      "ShapeSource",
      "FillLayer",
      "LineLayer",
    ].map((name) => [name, name]),
  ),
}));

beforeEach(() => jest.clearAllMocks());

async function openMap(token) {
  await renderApp({ zones: [work], parts: createMapParts(token) });
  await tap("Map");
}

test("with no token the grid is drawn and Mapbox is never called", async () => {
  await openMap(undefined);

  expect(screen.getByRole("img", { name: "Map" })).toBeOnTheScreen();
  expect(Mapbox.setAccessToken).not.toHaveBeenCalled();
});

test("telemetry is switched off, after the token is set", async () => {
  await openMap("pk.test");

  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(Mapbox.setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
    Mapbox.setTelemetryEnabled.mock.invocationCallOrder[0],
  );
});

test("a zone is drawn at its true radius", async () => {
  await openMap("pk.test");

  const [[lng, lat]] =
    screen.UNSAFE_getByType("ShapeSource").props.shape.features[0].geometry
      .coordinates[0];
  expect(distanceM(work, { lat, lng })).toBeCloseTo(work.radiusM);
});

test("a long press drops the pin, with latitude and longitude the right way round", async () => {
  await openMap("pk.test");

  await settle(() =>
    fireEvent(screen.UNSAFE_getByType("MapView"), "longPress", {
      geometry: { coordinates: [2.35, 48.85] },
    }),
  );

  expect(screen.getByText("Pin at 48.8500, 2.3500")).toBeOnTheScreen();
});

test("an offline pack's bounds go north-east first, each as longitude and latitude", async () => {
  const { createPack } = Mapbox.offlineManager;
  createPack.mockImplementation(async (pack, onProgress) =>
    onProgress(pack, { percentage: 100 }),
  );
  const bounds = {
    southWest: { lat: 48, lng: 11 },
    northEast: { lat: 49, lng: 12 },
  };

  await createMapParts("pk.test").offlineMaps.download({ id: "area", bounds });

  expect(createPack.mock.lastCall[0]).toMatchObject({
    name: "area",
    bounds: [
      [12, 49],
      [11, 48],
    ],
  });
});
