import { enableScreens } from "react-native-screens";

/**
 * On a phone a covered screen is hidden but keeps its size. With `display: none`, a list would
 * measure its rows as flat and render every one of them.
 */
export function coverScreensLikeAPhone(): void {
  enableScreens();
  const textContent =
    '#root [style*="display: none"] { display: flex !important; visibility: hidden }';
  document.head.append(Object.assign(document.createElement("style"), { textContent }));
}
