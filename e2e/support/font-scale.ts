/** Enlarges the text that is on screen as a phone's font setting does. React Native for Web has no such setting. */
export async function applyFontScale(page, fontScale) {
  await page.evaluate(async (scale) => {
    document.documentElement.style.fontSize = `${100 * scale}%`;
    visualViewport.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);
  }, fontScale);
  await page.locator('div[dir="auto"], h1, input, textarea').evaluateAll((elements, scale) => {
    // `maxFontSizeMultiplier` does not reach the DOM, so it is read from the props of the element's React components.
    function findMaximumScale(element) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return fiber?.memoizedProps.maxFontSizeMultiplier ?? scale;
    }
    const styles = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const factor = Math.min(scale, findMaximumScale(element));
      return { fontSize: `calc(${fontSize} * ${factor})`, lineHeight: `calc(${lineHeight} * ${factor})` };
    });
    elements.forEach((element, index) => Object.assign(element.style, styles[index]));
  }, fontScale);
}
