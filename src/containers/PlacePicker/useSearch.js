import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

import useOnline from "~/hooks/useOnline";
import { isOnEarth, parseCoordinates } from "~/rules/input/coordinates";
import { SECOND } from "~/rules/time";
import { useDevice } from "~/stores";

const TYPING_PAUSE = 0.6 * SECOND;
const SEARCH_TIMEOUT = 8 * SECOND;

const IDLE = { status: "idle", places: [] };

// Looks up what is typed, once the typing pauses. Coordinates go straight to
// `onCoordinates`.
export default function useSearch(onCoordinates) {
  const { geocoder } = useDevice();
  const isOnline = useOnline();
  const [text, setText] = useState("");
  // A new object for each search, so that the same words can be tried again.
  const [request, setRequest] = useState(null);
  const [answer, setAnswer] = useState(null);

  const searchSoon = useMemo(() => debounce((run) => run(), TYPING_PAUSE), []);
  useEffect(() => searchSoon.cancel, [searchSoon]);

  useEffect(() => {
    if (!request?.query || !isOnline) return undefined;
    let isAwaited = true;
    function settle(result) {
      if (isAwaited) setAnswer({ ...IDLE, ...result });
      isAwaited = false;
    }
    const timer = setTimeout(() => settle({ status: "slow" }), SEARCH_TIMEOUT);
    geocoder.geocode(request.query).then(
      (places) =>
        settle({ status: places.length > 0 ? "found" : "noMatch", places }),
      (error) => settle({ status: "failed", error: error.message }),
    );
    return () => {
      isAwaited = false;
      clearTimeout(timer);
      setAnswer(null);
    };
  }, [request, isOnline, geocoder]);

  function search(typed) {
    const coordinates = parseCoordinates(typed);
    if (!coordinates) return setRequest({ query: typed.trim() });
    setRequest({ isOffEarth: !isOnEarth(coordinates) });
    if (isOnEarth(coordinates)) onCoordinates(coordinates);
  }

  function outcome() {
    if (!isOnline) return { ...IDLE, status: "offline" };
    if (request?.isOffEarth) return { ...IDLE, status: "offEarth" };
    if (!request?.query) return IDLE;
    return answer ?? { ...IDLE, status: "searching" };
  }

  return {
    ...outcome(),
    text,
    type(typed) {
      setText(typed);
      searchSoon(() => search(typed));
    },
    searchNow() {
      searchSoon.cancel();
      search(text);
    },
    close: () => setRequest(null),
  };
}
