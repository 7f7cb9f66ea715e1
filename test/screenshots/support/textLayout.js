/**
 * Runs in the browser. Returns a description of each text on the current screen that leaves the
 * viewport, breaks inside a word or a number, or is a truncated figure.
 */
export const findTextLayoutErrors = () => {
  // An e-mail address or a URL may have to break anywhere.
  const ADDRESS_PATTERN = /[@/]/;
  const FIGURE_PATTERN = /^\D{0,4}\d[\d.,\s]*\D{0,6}$/;
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;

  const scrollsHorizontally = element =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsHorizontally(element.parentElement));

  const overflowsViewport = element => {
    const { left, right } = element.getBoundingClientRect();
    return (left < 0 || right > window.innerWidth) && !scrollsHorizontally(element);
  };

  const isTruncatedFigure = element =>
    FIGURE_PATTERN.test(element.textContent) && element.scrollWidth > element.clientWidth;

  const spansLines = (node, { 0: word, index }) => {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
  };

  const findBrokenWords = element =>
    [...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(node =>
        [...node.data.matchAll(/[^ \n–-]+/g)].filter(
          match => !ADDRESS_PATTERN.test(match[0]) && spansLines(node, match)
        )
      );

  return [...root.querySelectorAll('[dir=auto], [dir=auto] span')]
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap(element => [
      overflowsViewport(element) && `outside the viewport: ${element.textContent}`,
      isTruncatedFigure(element) && `truncated figure: ${element.textContent}`,
      ...findBrokenWords(element).map(([word]) => `broken word: ${word}`),
    ])
    .filter(Boolean);
};
