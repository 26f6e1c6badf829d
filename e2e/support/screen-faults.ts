import { catalog } from './phone';

/** Runs in the page. Returns the texts in front, and what is wrong with how they are laid out. */
function measure() {
  const SLACK = 1.5;
  const TOUCH_SIZE = 44;
  const front = [...document.querySelectorAll('[role=dialog]')].pop() ?? document.body;
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const lineage = (element) => (element ? [element, ...lineage(element.parentElement)] : []);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);

  function linesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  const texts = [];
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.data.trim() || !isShown(node.parentElement)) continue;
    const holders = lineage(node.parentElement);
    const words = [...node.data.matchAll(/[\p{L}\p{M}\p{N}:]+/gu)].map(({ 0: word, index }) =>
      linesOf(node, index, index + word.length),
    );
    const scroller = holders.find((holder) => scrolls(holder, 'Y'));
    texts.push({ text: node.data, holders, words, scroller });
  }

  function isClipped({ holders, words }) {
    for (const holder of holders) {
      if (scrolls(holder, 'X')) return false;
      const box = holder.getBoundingClientRect();
      if (getComputedStyle(holder).display === 'contents') continue;
      const boxes = words.flat();
      if (boxes.some(({ left, right }) => left < box.left - SLACK || right > box.right + SLACK)) return true;
      if (scrolls(holder, 'Y')) return false;
      if (boxes.some(({ y, height }) => y + height / 3 < box.top || y + height / 1.5 > box.bottom))
        return true;
    }
    return false;
  }

  // A font's box is taller than its letters, so lines that only graze each other do not count.
  const cross = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 2;
  const overlap = (a, b) =>
    a.scroller === b.scroller &&
    a.words.flat().some((box) => b.words.flat().some((other) => cross(box, other)));
  const isBroken = (word) => word.some(({ top }) => Math.abs(top - word[0].top) > word[0].height / 2);

  const faults = texts.flatMap((each, index) => [
    isClipped(each) && `clipped: ${each.text}`,
    !each.text.includes('://') && each.words.some(isBroken) && `word broken: ${each.text}`,
    ...texts.slice(index + 1).map((other) => overlap(each, other) && `overlap: ${each.text} / ${other.text}`),
  ]);

  for (const control of front.querySelectorAll('[role=button], [role=tab], [role=checkbox], [role=radio]')) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < TOUCH_SIZE - SLACK)
      faults.push(`too small to tap: ${control.ariaLabel ?? control.textContent}`);
  }
  const scrollers = [...new Set(texts.flatMap(({ scroller }) => scroller ?? []))];
  const hidden = scrollers.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight);
  const feet = scrollers.map((scroller) => scroller.getBoundingClientRect().bottom);
  if (front !== document.body && Math.abs(Math.max(...feet) - innerHeight) > SLACK)
    faults.push('the sheet does not stand on the window’s foot');
  if (scrollers.some(({ clientHeight }, index) => hidden[index] > 0 && clientHeight < innerHeight / 2))
    faults.push('pinned parts leave less than half of the screen');

  return {
    texts: texts.map(({ text }) => text),
    labels: [...front.querySelectorAll('[aria-label]')].filter(isShown).map(({ ariaLabel }) => ariaLabel),
    faults: faults.filter(Boolean),
    hiddenHeight: Math.max(0, ...hidden),
  };
}

const RAW_CODE =
  /\b[a-z]+_[a-z_]+\b|\b(undefined|null|NaN|Invalid Date)\b|\[object|\{\w+[,}]|\d{4}-\d\d-\d\d|[\da-f]{8}-[\da-f]{4}/;

/** English from the catalog, or Western digits in a text that holds no name, address or version. */
const isUntranslated = (text) =>
  text in catalog('en') || (/\d/.test(text) && !/[a-z]|\d+\.\d+\.\d/i.test(text));

/** What a user would see to be wrong with the app's screen or sheet in front, and how much of it is out of view. */
export async function examine(page, locale) {
  const { texts, labels, faults, hiddenHeight } = await page.evaluate(measure);
  for (const text of [...texts, ...labels]) {
    if (RAW_CODE.test(text)) faults.push(`raw code: ${text}`);
    if (locale === 'ar' && isUntranslated(text)) faults.push(`untranslated: ${text}`);
  }
  return { faults: [...new Set(faults)], hiddenHeight };
}
