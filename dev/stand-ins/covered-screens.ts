/**
 * On a phone a covered screen is hidden but keeps its size. With `display: none`, a list would
 * measure its rows as flat and render every one of them.
 */
export function coverScreensLikeAPhone(): void {
  const textContent =
    '#root [aria-hidden="true"]:has(main) { display: flex !important; visibility: hidden }';
  document.head.append(Object.assign(document.createElement("style"), { textContent }));
}
