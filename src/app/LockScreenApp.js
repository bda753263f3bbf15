import { useEffect } from "react";

import { useAlerts } from "~/stores";

import AlertScreen from "./AlertScreen";
import MessageBar from "./MessageBar";
import Shell from "./Shell";

function AlertOnly({ onFinished }) {
  const hasAlert = useAlerts(({ alert }) => alert !== null);
  useEffect(() => {
    if (!hasAlert) onFinished();
  }, [hasAlert, onFinished]);
  return <AlertScreen />;
}

// The root that shows over the lock screen. It has no way into the rest of the app.
export default function LockScreenApp({ device, monitor, onFinished }) {
  return (
    <Shell device={device} monitor={monitor}>
      <AlertOnly onFinished={onFinished} />
      <MessageBar />
    </Shell>
  );
}
