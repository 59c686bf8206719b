/** The page's policy allows no `style` attribute, so each size up to this has a class. */
export const MOST_STEPS = 20;

const sizes = Array.from({ length: MOST_STEPS }, (_, index) => index + 1)
  .map((n) => `.rows${n}{--rows:${n}}.columns${n}{flex-grow:${n}}.width${n}{--halves:${n}}`)
  .join('');

export const lobbyCss = `
body{height:100vh;padding:3vmin 3vmin 1.5vmin;background:var(--page)}
main{display:flex;flex-direction:column;gap:2vmin;max-width:none;height:100%}
h1,.title{font-size:6.5vmin;word-spacing:.1em}
.muted{font-size:4vmin}
.brand{font-size:2.6vmin;text-align:right}
.card{padding:3vmin;border-radius:3vmin}
.trouble{padding:1.5vmin;font-size:4.4vmin;text-align:center}
.trouble:not([hidden])~#tokens{opacity:.25}
#tokens,#status{display:flex;flex:1;gap:2vmin;min-height:0}
#status .card{flex:1;place-content:center;text-align:center}
.panel{flex-basis:0;grid-template-rows:auto 1fr;gap:1.5vmin;min-width:34vmin;padding:2vmin}
.panel h2{font-size:5.5vmin;line-height:1.1;color:var(--link)}
.panel ol{display:grid;grid:repeat(var(--rows),1fr)/auto-flow 1fr;gap:1vmin}
.panel li{container-type:size;display:grid;place-content:center;height:auto;border-radius:1.8vmin;background:var(--tint);
  line-height:1;text-align:center;white-space:nowrap}
.panel b{font:400 min(68cqh,176cqw/var(--halves))/1 Cal,system-ui,sans-serif}
.panel small{font-size:min(20cqh,17cqw,6vmin);font-weight:600}
.ready h2{color:var(--good)}
.ready li{background:#047857;color:#FFF}
@media (orientation:portrait){#tokens{flex-direction:column}.panel{min-height:28vmin}
  .panel ol{grid:auto-flow 1fr/repeat(var(--rows),1fr)}}
${sizes}`;
