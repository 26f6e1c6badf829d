import { expect } from '@playwright/test';

const KEYBOARD_HEIGHT = 320;
const TYPED = 'textarea, input:not([type=date], [type=time], [type=checkbox], [type=file])';

/** Runs in the page. Scrolls only what a finger can, and names the fields and buttons that stay out of reach. */
function outOfReach(typed) {
  const front = [...document.querySelectorAll('[role=dialog]')].pop() ?? document.body;
  function isReached(control) {
    let scroller = control.parentElement;
    while (scroller && !/auto|scroll/.test(getComputedStyle(scroller).overflowY))
      scroller = scroller.parentElement;
    const centre = () => {
      const { x, y, width, height } = control.getBoundingClientRect();
      return [x + width / 2, y + height / 2];
    };
    const { top, height } = (scroller ??= document.body).getBoundingClientRect();
    const before = scroller.scrollTop;
    scroller.scrollTop += centre()[1] - top - height / 2;
    const hit = document.elementFromPoint(...centre());
    scroller.scrollTop = before;
    return control.contains(hit);
  }
  return [...front.querySelectorAll(`${typed}, [role=button]:not([aria-disabled=true])`)]
    .filter(
      (control) => control.checkVisibility() && !control.closest('[aria-hidden=true]') && !isReached(control),
    )
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Where there is something to type, takes a keyboard's height off the window, as the app's frame does on a phone. */
export async function checkWithKeyboard(page, name, whileOpen) {
  if ((await page.locator(TYPED).filter({ visible: true }).count()) === 0) return;
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
  await whileOpen();
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(outOfReach, TYPED), {
      message: `${name} with the keyboard open`,
      timeout: 4000,
    })
    .toEqual([]);
  await page.setViewportSize({ width, height });
}
