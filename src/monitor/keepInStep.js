// Calls `apply` unless this process has already given the phone the same value.
// A new process remembers nothing, so it sets everything up again.
export function keepInStep({ device, faults }, part, value, apply) {
  return faults.attempt(part, async () => {
    const text = JSON.stringify(value);
    if (device.processMemory.get(part) === text) return;
    forgetStep(device, part);
    await apply(value);
    device.processMemory.set(part, text);
  });
}

export function forgetStep(device, part) {
  device.processMemory.set(part, "");
}
