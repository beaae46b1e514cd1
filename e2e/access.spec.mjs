import { AxeBuilder } from '@axe-core/playwright';
import { findLayoutFaults, holdStill, scaleText, SIZES } from './support/layout.mjs';
import { STATES, STATES_BEGIN_AT } from './support/states.mjs';
import { expect, test } from './support/test.mjs';

async function axeFindings(page) {
  // Legacy mode stays in the one page, which has no frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [name, reach] of Object.entries(STATES)) {
  test(`${name} is accessible in both themes, at each size and with text at 200%`, async ({
    newPhone,
  }) => {
    const phone = await newPhone({
      now: STATES_BEGIN_AT,
      expectedError: /Failed to load resource/,
    });
    const { page } = phone;
    await reach(phone);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await holdStill(page);
      expect.soft(await axeFindings(page), colorScheme).toEqual([]);
    }
    for (const textScale of [1, 2]) {
      await scaleText(page, textScale);
      for (const [size, viewport] of Object.entries(SIZES)) {
        await page.setViewportSize(viewport);
        expect.soft(await findLayoutFaults(page), `${size}, text ×${textScale}`).toEqual([]);
      }
    }
  });
}
