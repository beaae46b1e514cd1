// Pictures of the built preview. With no argument, the README's, into docs/screenshots.
// With a folder (and optionally a pattern of state names), every state in every look, for review.
import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../e2e/support/browser.mjs';
import { holdStill, scaleText, SIZES } from '../e2e/support/layout.mjs';
import { openPhone } from '../e2e/support/phone.mjs';
import setup from '../e2e/support/setup.mjs';
import { STATES, STATES_BEGIN_AT } from '../e2e/support/states.mjs';

const README_LOOKS = { home: 'light', 'break-guided': 'dark', settings: 'light', history: 'dark' };
const [folder, pattern = ''] = process.argv.slice(2);

async function shoot(page, colorScheme, path) {
  await page.emulateMedia({ colorScheme });
  await holdStill(page);
  await page.screenshot({ path });
}

/** Stretches the window until nothing scrolls. */
async function showAll(page, { width, height }) {
  await page.setViewportSize({ width, height });
  const hidden = await page.evaluate(() =>
    [...document.querySelectorAll('main > div')]
      .filter((each) => !each.closest('[aria-hidden=true]'))
      .map((each) => each.scrollHeight - each.clientHeight),
  );
  await page.setViewportSize({ width, height: height + Math.max(0, ...hidden) });
}

async function shootEveryLook(page, name) {
  for (const [size, viewport] of Object.entries(SIZES)) {
    await showAll(page, viewport);
    for (const theme of ['dark', 'light']) {
      await shoot(page, theme, `${folder}/${name}.${size}.${theme}.png`);
    }
  }
  await scaleText(page, 2);
  await showAll(page, SIZES.small);
  await shoot(page, 'light', `${folder}/${name}.large-text.png`);
}

const tearDown = await setup();
const browser = await chromium.launch(launchOptions);
try {
  const names = Object.keys(folder ? STATES : README_LOOKS).filter((name) => name.match(pattern));
  for (const name of names) {
    const page = await browser.newPage({ ...PHONE, deviceScaleFactor: folder ? 1 : 1.5 });
    await STATES[name](await openPhone(page, { now: STATES_BEGIN_AT }));
    if (folder) await shootEveryLook(page, name);
    else await shoot(page, README_LOOKS[name], `docs/screenshots/${name}.png`);
    await page.close();
  }
} finally {
  await browser.close();
  await tearDown();
}
