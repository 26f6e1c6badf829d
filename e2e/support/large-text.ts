import { expect } from '@playwright/test';

/** Runs in the page. react-native-web drops the props that limit scaling, so they are read from React's tree. */
function scaleTexts(scale) {
  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function enlarge(element) {
    element.removeAttribute('data-enlarged');
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, limitOf(element));
    const scaled = (length) => (length === 'normal' ? length : `${parseFloat(length) * factor}px`);
    element.style.setProperty('--size', scaled(fontSize));
    element.style.setProperty('--line', scaled(lineHeight));
    element.setAttribute('data-enlarged', '');
  }

  const rules = new CSSStyleSheet();
  // On a phone, a text in a row keeps its width unless it is told to shrink.
  rules.replaceSync(`
    [data-enlarged] { font-size: var(--size) !important; line-height: var(--line) !important }
    :where([data-enlarged]) { flex-shrink: 0; min-width: 0; max-width: 100% }`);
  document.adoptedStyleSheets.push(rules);

  const TEXTS = '[dir=auto], input, textarea';
  const observer = new MutationObserver((changes) => {
    const touched = changes.flatMap(({ type, target, addedNodes }) =>
      type === 'attributes'
        ? [target]
        : [...addedNodes].flatMap((node) => [node, ...(node.querySelectorAll?.(TEXTS) ?? [])]),
    );
    for (const node of new Set(touched)) if (node.isConnected && node.matches?.(TEXTS)) enlarge(node);
    observer.takeRecords();
  });
  observer.observe(document, { subtree: true, childList: true, attributeFilter: ['style', 'class'] });
}

/** Stands in for a phone's text size setting, which a browser lacks. It holds from the next page load. */
export async function enlargeText(page, scale) {
  await page.addInitScript(scaleTexts, scale);
  await page.route('**/js/web/index-*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    const body = bundle.replaceAll('fontScale:1,', `fontScale:${scale},`);
    expect(body !== bundle, 'react-native-web’s fixed font scale is in the bundle').toBe(true);
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}
