import { useEffect, useState } from "react";

import { useDevice } from "~/stores";

export default function useOnline() {
  const { network } = useDevice();
  const [isOnline, setOnline] = useState(true);
  useEffect(() => network.watchOnline(setOnline), [network]);
  return isOnline;
}
