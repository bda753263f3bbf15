export function forgetApplied(device, part) {
  device.processMemory.set(part, "");
}

// Calls `apply` unless this process has already given the phone the same value.
// A new process remembers nothing, so it sets everything up again.
export async function applyOnce(device, part, value, apply) {
  const text = JSON.stringify(value);
  if (device.processMemory.get(part) === text) return;
  forgetApplied(device, part);
  await apply(value);
  device.processMemory.set(part, text);
}

// The same, with a failure logged and left for the next wake to try again.
export function keepInStep({ device, faults }, part, value, apply) {
  return faults.attempt(part, () => applyOnce(device, part, value, apply));
}
