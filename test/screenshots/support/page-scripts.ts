// Playwright serialises these functions into the page, so they cannot use anything outside them.

/** Resolves once fonts, images and maps have loaded and the document has stopped changing. */
export async function waitForRendering({ isLoading, skeletonLabel, timeoutMs }) {
  const getPendingReason = () => {
    const queryVisible = (selector: string) =>
      [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
    const isInViewport = (element: Element) => element.getBoundingClientRect().top < innerHeight;
    if (document.fonts.status !== 'loaded') return 'fonts';
    if (queryVisible('img').some((image) => !image.complete && isInViewport(image))) return 'image';
    if (queryVisible('[data-testid=map]:not(:has([data-idle]))').length > 0) return 'map';
    const indicators = queryVisible(`[aria-label="${skeletonLabel}"], [aria-busy=true]`);
    if (!isLoading && indicators.length > 0) return 'loading indicator';
    const isRunning = (animation: Animation) =>
      animation.playState === 'running' && animation.effect.getTiming().iterations !== Infinity;
    return document.getAnimations().some(isRunning) ? 'animation' : null;
  };

  const deadline = performance.now() + timeoutMs;
  for (let previousHtml = ''; ;) {
    await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 120));
    const html = document.body.innerHTML;
    const reason = getPendingReason() ?? (html === previousHtml ? null : 'mutation');
    if (!reason) return;
    if (performance.now() > deadline) throw new Error(`Rendering timed out: pending=${reason}`);
    previousHtml = html;
  }
}

/** Returns each visible text with its layout defect, if it has one. */
export function measureTexts() {
  const TOLERANCE_PX = 1.5;
  const range = document.createRange();

  function isTruncated(element: Element) {
    return (
      getComputedStyle(element).overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 4)
    );
  }

  /** Compares the text with each ancestor that clips or has a background, up to a scroll view. */
  function isOverflowing(node: Text) {
    range.selectNodeContents(node);
    const { left, right } = range.getBoundingClientRect();
    const { top, bottom } = node.parentElement.getBoundingClientRect();
    // A space at the end of a wrapped line hangs outside its box.
    const spaceWidth = parseFloat(getComputedStyle(node.parentElement).fontSize) / 3;
    for (let box = node.parentElement; box !== document.body; box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(box);
      if (overflowX === 'auto') return false;
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const bounds = box.getBoundingClientRect();
      if (Math.max(bounds.left - left, right - spaceWidth - bounds.right) > TOLERANCE_PX) {
        return true;
      }
      if (overflowY === 'auto') return false;
      if (Math.max(bounds.top - top, bottom - bounds.bottom) > TOLERANCE_PX) return true;
    }
    return false;
  }

  function hasSplitWord(node: Text) {
    return [...node.data.matchAll(/[\p{Script=Latin}\d]{2,}/gu)].some(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }

  function findDefect(node: Text) {
    if (isTruncated(node.parentElement)) return 'truncated';
    if (isOverflowing(node)) return 'overflow';
    return hasSplitWord(node) ? 'split word' : null;
  }

  const texts: { text: string; defect: string | null }[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    // The closed drawer is left of the viewport.
    const isVisible = element.checkVisibility() && element.getBoundingClientRect().right > 0;
    if (isVisible && node.data.trim()) texts.push({ text: node.data, defect: findDefect(node) });
  }
  return texts;
}

export function scrollToEnd() {
  for (const element of document.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
  }
}
