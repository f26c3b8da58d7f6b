import { element } from "./element.js";

const list = document.querySelector("#mails");
let shown = "";

function article({ to, subject, text, date }, index) {
  const details = Object.assign(element("details"), { open: index === 0 });
  const time = new Date(date).toLocaleTimeString();
  details.append(element("summary", `${time} · ${to} · ${subject}`), element("pre", text));
  return details;
}

async function refresh() {
  const answer = await (await fetch("mails")).text();
  // Otherwise a code could not be selected.
  if (answer === shown) return;
  shown = answer;
  const mails = JSON.parse(answer);
  list.replaceChildren(...(mails.length > 0 ? mails.map(article) : [element("p", "No mail yet")]));
}

await refresh();
setInterval(refresh, 1000);
