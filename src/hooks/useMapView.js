import { useState } from "react";

import { useZones } from "~/stores";

import usePosition from "./usePosition";

const WHOLE_WORLD = { centre: { lat: 20, lng: 0 }, metresPerDp: 40000 };
// A circle is shown with this radius on screen, which fits the smallest phone.
const CIRCLE_RADIUS_DP = 70;

// Where a map looks: at `start`, or else at the phone as soon as it is found.
// Until then the first zone stands in for it.
export default function useMapView(radiusM, start) {
  const position = usePosition();
  const firstZone = useZones(({ zones }) => zones[0]);
  const focusOn = ({ lat, lng }) => ({
    centre: { lat, lng },
    metresPerDp: radiusM / CIRCLE_RADIUS_DP,
  });
  const [meanwhile] = useState(() =>
    firstZone ? focusOn(firstZone) : WHOLE_WORLD,
  );
  const [focus, setFocus] = useState(() => (start ? focusOn(start) : null));

  if (!focus && position) setFocus(focusOn(position));

  return {
    position,
    focus: focus ?? meanwhile,
    show: (place) => setFocus(focusOn(place)),
  };
}
