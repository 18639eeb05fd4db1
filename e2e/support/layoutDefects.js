/** Runs in the page. Returns a message for each small target, oversized result card, and cut or broken word. */
export function listLayoutDefects() {
  const MIN_TARGET_SIZE = 44;
  const isShown = element => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const hasHorizontalScrollAncestor = element =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' || hasHorizontalScrollAncestor(element.parentElement));

  const roles = ['button', 'radio', 'checkbox', 'switch', 'tab', 'link'];
  const controls = document.querySelectorAll(['input', ...roles.map(role => `[role="${role}"]`)].join());
  const defects = [...controls]
    .filter(control => isShown(control) && Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE)
    .map(control => `Target below ${MIN_TARGET_SIZE}: ${control.ariaLabel ?? control.textContent}`);

  const resultCard = document.querySelector('[aria-label="Result"]');
  if (resultCard?.offsetWidth === window.innerWidth && resultCard.offsetHeight > window.innerHeight / 3) {
    defects.push(`Sticky card over a third of the screen: ${resultCard.offsetHeight}`);
  }

  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const isTruncated = getComputedStyle(node.parentElement).textOverflow === 'ellipsis';
    for (const word of isShown(node.parentElement) && !isTruncated ? node.data.matchAll(/[A-Za-z]+/g) : []) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      if (range.getClientRects().length > 1) {
        defects.push(`Broken word: ${word[0]}`);
      } else if (
        range.getBoundingClientRect().right > window.innerWidth &&
        !hasHorizontalScrollAncestor(node.parentElement)
      ) {
        defects.push(`Outside the screen: ${word[0]}`);
      }
    }
  }
  return defects;
}
