/** Runs in the page. Lists small targets, text outside its container, and words broken across lines. */
export function findLayoutProblems() {
  const MIN_TARGET_SIZE = 47.5;
  const root = document.querySelector('[role=dialog]') ?? document.body;
  const isShown = element => element.checkVisibility() && !element.closest('svg, select');
  const problems = [];

  for (const control of root.querySelectorAll(
    'button, [role=radio], [role=tab], textarea, input:not([readonly], [role=switch])',
  )) {
    const {width, height} = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < MIN_TARGET_SIZE) {
      problems.push(`target of ${width}x${height}: ${control.ariaLabel ?? control.textContent}`);
    }
  }

  function findClippingAncestor(element, rectangle) {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const {overflowX, textOverflow, display} = getComputedStyle(ancestor);
      const {left, right} = ancestor.getBoundingClientRect();
      if (
        overflowX === 'auto' ||
        (textOverflow === 'ellipsis' && ancestor.closest('[data-testid=log-row]'))
      ) {
        return null;
      }
      if (display !== 'contents' && (rectangle.left < left - 1 || rectangle.right > right + 1)) {
        return ancestor;
      }
    }
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const word of isShown(node.parentElement) ? node.textContent.matchAll(/[^\s/-]+/g) : []) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const lines = [...range.getClientRects()].filter(line => line.width > 0);
      if (lines.some(line => line.top !== lines[0].top)) {
        problems.push(`broken word: ${word[0]}`);
      } else if (lines.length > 0 && findClippingAncestor(node.parentElement, lines.at(-1))) {
        problems.push(`clipped word: ${word[0]}`);
      }
    }
  }
  return problems;
}
