/** The script's own requests carry this header, and are answered without the font, the styles and the script. */
export const REFRESH_HEADER = 'Page-Refresh';

/**
 * A live page loads itself again every 5 s while it is in view. Only a section that the server has changed is swapped,
 * so what the reader has typed or opened stays. A form of class `resend` is sent in the same way, and for two minutes
 * is sent again until it gets through: a tap that arrived much later would be a surprise.
 */
export const script = `
const main = document.querySelector('main');
const sectionsOf = (page) => new Map([...page.querySelectorAll('main>section')].map((part) => [part.id, part.innerHTML]));
const say = (id) => main.querySelectorAll('.trouble').forEach((note) => (note.hidden = note.id !== id));
let shown = sectionsOf(document), tap, request, gaveUp;

function show(page) {
  main.className = page.querySelector('main[data-keystand]').className;
  document.title = page.title;
  const next = sectionsOf(page);
  if ([...next.keys()].join() !== [...shown.keys()].join()) main.innerHTML = page.querySelector('main').innerHTML;
  else for (const [id, markup] of next) if (markup !== shown.get(id)) document.getElementById(id).innerHTML = markup;
  shown = next;
}
function endTap() {
  tap?.button?.removeAttribute('aria-busy');
  tap = null;
}
async function load() {
  request?.abort();
  const own = (request = new AbortController());
  const deadline = setTimeout(() => own.abort(), 8000);
  try {
    const headers = { '${REFRESH_HEADER}': '1' };
    const reply = await fetch(tap?.url ?? location.href, { ...tap?.init, headers, signal: own.signal });
    if (reply.status === 429) throw reply;
    show(new DOMParser().parseFromString(await reply.text(), 'text/html'));
    if (reply.redirected) history.replaceState(null, '', reply.url);
    endTap();
    say(gaveUp && 'dropped');
  } catch {
    if (request === own) say(tap ? 'unsent' : gaveUp ? 'dropped' : 'stale');
  }
  clearTimeout(deadline);
  if (request === own) request = null;
}
function refresh() {
  if (request) return;
  if (tap && Date.now() > tap.until) (gaveUp = true), endTap();
  if (tap || (!document.hidden && main.matches('.live'))) load();
}
addEventListener('submit', (event) => {
  const { target: form, submitter: button } = event;
  if (!form.matches('.resend')) return;
  event.preventDefault();
  endTap();
  const init = { method: 'POST', body: new URLSearchParams(new FormData(form)) };
  tap = { url: form.action, init, button, until: Date.now() + 120000 };
  button?.setAttribute('aria-busy', 'true');
  gaveUp = false;
  load();
});
addEventListener('click', async ({ target }) => {
  const { print, copy, copied } = target.dataset;
  if (print !== undefined) window.print();
  if (!copy) return;
  await navigator.clipboard.writeText(copy);
  target.textContent = copied;
});
setInterval(refresh, 5000);
document.addEventListener('visibilitychange', refresh);
addEventListener('online', refresh);`;
