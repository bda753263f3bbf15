import { chromium } from "playwright-core";
import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export default function launchChromium() {
  const executablePath =
    process.env.CHROMIUM ??
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      "Chromium was not found. Put it on the PATH, or set CHROMIUM to its file.",
    );
  }
  return chromium.launch({ executablePath });
}
