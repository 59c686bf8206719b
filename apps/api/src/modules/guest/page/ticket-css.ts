export const ticketCss = `
.venue{padding:0 4px 16px}
.heading{font:400 22px/1.25 Cal,system-ui,sans-serif;letter-spacing:.3px;word-spacing:3px}
#desk{padding:0 4px;text-align:center}
.code{width:min(240px,100%);margin:auto;border-radius:12px;overflow:hidden}
.code svg{display:block}
#identity .split>:first-child{flex:1;min-width:min-content;overflow-wrap:normal}
#identity .code{width:clamp(112px,34vw,140px)}
.wait{font-size:18px}
.wait small{display:block;font-size:16px;font-weight:400}
#booking summary{margin:-10px 0;padding:12px 0;color:var(--link);font-weight:600;cursor:pointer}
#booking [open] summary{margin-bottom:0}
.pair{display:grid;grid-template-columns:repeat(auto-fit,minmax(140px,1fr));gap:12px}
.button{display:grid;place-content:center;min-height:56px;padding:0 12px;border-radius:14px;background:#2563EB;color:#FFF;
  font-size:19px;font-weight:600;text-align:center;text-decoration:none}
.copy{display:grid;grid-template-columns:1fr auto;align-items:center;gap:8px}
.copy code{font-size:clamp(14px,4vw,15px);user-select:all}
.copy button{min-height:44px;padding:0 10px;font-size:16px}
@media print{main>:not(#money){display:none}}`;
