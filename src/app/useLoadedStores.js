import { useCallback, useEffect, useState } from "react";

// Fills the stores, and fills them again whenever the monitor reports a change.
export default function useLoadedStores(stores, monitor) {
  const [first, setFirst] = useState({ isSettled: false, error: null });

  const load = useCallback(() => {
    stores.reload().then(
      () => setFirst({ isSettled: true, error: null }),
      (error) => setFirst({ isSettled: true, error }),
    );
  }, [stores]);

  useEffect(load, [load]);

  const isLoaded = first.isSettled && !first.error;
  useEffect(() => {
    if (!isLoaded) return undefined;
    // A later failure leaves the screens as they are, with whatever is typed in them.
    const { attempt } = stores.messages.getState();
    const unsubscribe = monitor.subscribe(() =>
      attempt("failed.read", stores.reload),
    );
    monitor.wake({ promptsFix: true });
    return unsubscribe;
  }, [isLoaded, stores, monitor]);

  return { ...first, retry: load };
}
