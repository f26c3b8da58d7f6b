const SHOWN_FOR_MS = 12_000;

const STYLE = `position:fixed;z-index:10000;top:10px;left:50%;translate:-50%;width:min(400px,100% - 20px);
  padding:12px 16px;border:0;border-radius:18px;background:#2c333a;color:#fff;text-align:left;cursor:pointer;
  font:14px/1.4 system-ui,sans-serif;box-shadow:0 8px 30px #0006;display:grid`;

/** What the phone's system would show over the app. */
export function showSystemBanner(title: string, message: string, onTap?: () => void): void {
  const banner = document.createElement("button");
  banner.className = "system-banner";
  banner.style.cssText = STYLE;
  banner.ariaLabel = `Notification: ${title}, ${message}`;
  banner.append(Object.assign(document.createElement("b"), { textContent: title }), message);
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_FOR_MS);
}

export async function clearSystemBanners(): Promise<void> {
  for (const banner of document.querySelectorAll(".system-banner")) banner.remove();
}
