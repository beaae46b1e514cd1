export const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

/** Waits for fades and ripples to end, and hides the simulated phone's own banner. */
export async function holdStill(page) {
  await page.addStyleTag({ content: '.banner, [data-paper-ripple] { display: none }' });
  await page.mouse.move(0, 0);
  await page.waitForFunction(
    () =>
      document.getAnimations().length === 0 &&
      [...document.querySelectorAll('[style*=opacity]')]
        .filter((element) => element.innerText && element.checkVisibility())
        .every(({ style }) => style.opacity === '1'),
  );
}

/** Scales text as a phone's text-size setting does: type grows, and icons and spacing do not. */
export const scaleText = (page, factor) =>
  page.evaluate((scale) => {
    const texts = [...document.querySelectorAll('.app *')]
      .filter((each) => each.matches('input') || [...each.childNodes].some((n) => n.nodeType === 3))
      .flatMap((each) => [each, each.closest('[dir=auto]') ?? each])
      .map((element) => {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        return { element, fontSize, lineHeight, fontFamily };
      })
      .filter(({ fontFamily }) => !fontFamily.includes('MaterialDesignIcons'));
    for (const { element, fontSize, lineHeight } of texts) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, factor);

/** Text that runs out of its box or off the screen, and controls under 44 points. */
export const findLayoutFaults = (page) =>
  page.evaluate(() => {
    const faults = [];
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (each) => each.checkVisibility() && !each.closest('main')?.closest('[aria-hidden=true]'),
      );

    const roles = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider'];
    for (const control of shown(`input, ${roles.map((role) => `[role=${role}]`)}`)) {
      const { width, height } = control.getBoundingClientRect();
      if (Math.min(width, height) < 44 && !control.closest('[aria-hidden=true]')) {
        faults.push(`${width}×${height}: ${control.ariaLabel ?? control.innerText}`);
      }
    }

    for (const text of shown('.app [dir=auto]:not(input)').filter((each) =>
      /[\p{L}\d]/u.test(each.innerText),
    )) {
      const range = document.createRange();
      range.selectNodeContents(text);
      // A space at the end of a line may hang over the edge.
      const slack = parseFloat(getComputedStyle(text).fontSize) * 0.3;
      const ink = range.getBoundingClientRect();
      for (let box = text; box !== document.body; box = box.parentElement) {
        const { left, right, top, bottom, width } = box.getBoundingClientRect();
        const scrolls = getComputedStyle(box).overflowY === 'auto';
        const spillsAcross = ink.left < left - slack || ink.right > right + slack;
        const spillsDown = !scrolls && (ink.top < top - slack || ink.bottom > bottom + slack);
        if (width > 0 && (spillsAcross || spillsDown)) faults.push(`Spills: ${text.innerText}`);
        if (scrolls) break;
      }
    }
    return [...new Set(faults)];
  });
