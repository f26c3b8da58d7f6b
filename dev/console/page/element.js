export function element(tag, textContent) {
  return Object.assign(document.createElement(tag), { textContent });
}
