import path from "path";

import color from "open-color";

import launchChromium from "../../e2e/support/launchChromium";

const FOLDER = path.join(__dirname, "../../src/assets/images");
const TEAL = color.teal[9];

// A map pin that gives off sound, drawn around the origin, 100 units wide.
function mark(waveColor) {
  const waves = "M31 -27a31 31 0 0 1 0 32M42 -35a45 45 0 0 1 0 48";
  return `
    <path fill="white" fill-rule="evenodd" d="M0 35C-8 23-22 6-22-11a22 22 0 0 1 44 0C22 6 8 23 0 35Z M0-19.5a8.5 8.5 0 1 0 0 17a8.5 8.5 0 0 0 0-17Z"/>
    <g fill="none" stroke="${waveColor}" stroke-width="6" stroke-linecap="round">
      <path d="${waves}"/><path d="${waves}" transform="scale(-1 1)"/>
    </g>`;
}

// `span` is the picture's width in the mark's units: more leaves more margin.
const IMAGES = {
  icon: { pixels: 1024, span: 144, ground: TEAL, waves: color.teal[2] },
  "adaptive-icon": { pixels: 1024, span: 204, waves: color.teal[2] },
  "monochrome-icon": { pixels: 1024, span: 204, waves: "white" },
  splash: { pixels: 1024, span: 144, waves: color.teal[2] },
};

async function main() {
  const browser = await launchChromium();
  for (const [name, { pixels, span, ground = "none", waves }] of Object.entries(
    IMAGES,
  )) {
    const page = await browser.newPage({
      viewport: { width: pixels, height: pixels },
    });
    await page.setContent(`
      <body style="margin:0">
        <svg style="display:block;background:${ground}" viewBox="${-span / 2} ${-span / 2} ${span} ${span}">${mark(waves)}</svg>
      </body>`);
    await page.screenshot({
      path: path.join(FOLDER, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

main();
