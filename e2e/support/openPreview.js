import { once } from "events";
import http from "http";
import path from "path";

import serve from "serve-handler";

import launchChromium from "./launchChromium";

const EXPORTED_PREVIEW = path.join(__dirname, "../../dev/dist");

// Opens the exported dev entry in a new browser, as on a phone that is new.
export default async function openPreview(
  pageOptions = { viewport: { width: 1040, height: 915 } },
) {
  const server = http.createServer((request, response) =>
    serve(request, response, { public: EXPORTED_PREVIEW }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  const origin = `http://127.0.0.1:${server.address().port}`;

  const browser = await launchChromium();
  const page = await browser.newPage(pageOptions);
  page.setDefaultTimeout(15000);
  const errors = [];
  page.on("pageerror", (error) => errors.push(error.message));
  page.on(
    "console",
    (message) => message.type() === "error" && errors.push(message.text()),
  );
  await page.route(
    (url) => url.origin !== origin,
    (route) => {
      errors.push(`The app asked for ${route.request().url()}`);
      return route.abort();
    },
  );
  await page.goto(origin);

  async function close() {
    await browser.close();
    server.close();
  }

  return { page, errors, close };
}
