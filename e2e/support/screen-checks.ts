import AxeBuilder from '@axe-core/playwright';

export async function listSeriousViolations(page) {
  // React Native's scroll views are scrolled by touch, and have no keyboard focus to test.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
}

/** Lists the shown text that is cut off, breaks inside a word, or holds an id, timestamp, enum value or placeholder. */
export function listTextDefects(page) {
  return page.evaluate(() => {
    const RAW_VALUE_PATTERN = /[\da-f]{8}-[\da-f]{4}-|\d{4}-\d\d-\d\dT|\b[a-z]+_[a-z]+\b|\{\{|\b(undefined|null|NaN)\b/;

    function getTextRects(node, startIndex = 0, endIndex = node.length) {
      const range = new Range();
      range.setStart(node, startIndex);
      range.setEnd(node, endIndex);
      return [...range.getClientRects()].filter((rect) => rect.width > 0);
    }
    function isInHorizontalScrollView(element) {
      return (
        element && (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScrollView(element.parentElement))
      );
    }
    function findDefect(node) {
      const element = node.parentElement;
      const wordRects = [...node.data.matchAll(/[\p{Letter}\d:]+/gu)].map((match) =>
        getTextRects(node, match.index, match.index + match[0].length),
      );
      const isOffScreen = wordRects.flat().some((rect) => rect.left < 0 || rect.right > innerWidth);
      if (RAW_VALUE_PATTERN.test(node.data)) return 'raw value';
      if (element.scrollWidth > element.clientWidth + 1) return 'truncated';
      if (isOffScreen && !isInHorizontalScrollView(element)) return 'off screen';
      // An e-mail address can be wider than any column.
      if (!node.data.includes('@') && wordRects.some((rects) => rects.length > 1)) return 'broken word';
    }

    return [...document.querySelectorAll('body *:not([aria-hidden="true"] *, textarea)')]
      .filter((element) => element.checkVisibility())
      .flatMap((element) => [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE))
      .map((node) => ({ defect: findDefect(node), text: node.data }))
      .filter(({ defect }) => defect)
      .map(({ defect, text }) => `${defect}: ${text}`);
  });
}
