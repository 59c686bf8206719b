import { paperCss } from '@keystand/shared';
import { displayFont } from './font';

export const style = `
@font-face{font-family:Cal;src:url(data:font/woff2;base64,${displayFont})}
:root{color-scheme:light dark;--page:#F1F5F9;--glow:#C7DCFB;--card:#FFF;--text:#0F172A;--muted:#475569;
  --line:#CBD5E1;--control:#7C8BA1;--link:#1D4ED8;--good:#047857;--warn:#9A3412;--tint:#DBEAFE}
@media(prefers-color-scheme:dark){:root{--page:#0F172A;--glow:#172554;--card:#1E293B;--text:#F8FAFC;--muted:#94A3B8;
  --line:#475569;--link:#93C5FD;--good:#34D399;--warn:#FDBA74;--tint:#243B60}}
*{box-sizing:border-box;margin:0}
html{background:var(--page)}
body{padding:20px 16px 32px;color:var(--text);font:18px/1.35 system-ui,-apple-system,Roboto,sans-serif;
  overflow-wrap:anywhere;background:linear-gradient(var(--glow),var(--page) 280px) no-repeat}
main{display:grid;grid-template-columns:100%;gap:16px;max-width:440px;margin:auto}
main>:empty{display:none}
h1,h2,.brand,.token,.amount{font-family:Cal,system-ui,sans-serif;font-weight:400;letter-spacing:.3px}
.brand{font-size:20px;text-align:center;letter-spacing:0}
.brand span{color:var(--link)}
.card{display:grid;gap:12px;padding:20px;border-radius:20px;background:var(--card);box-shadow:0 1px 3px #02061724}
.muted{color:var(--muted);font-size:16px}
.title{font-size:28px;line-height:1.2}
.good{color:var(--good)}
.split{display:flex;flex-wrap:wrap;align-items:center;justify-content:space-between;gap:4px 16px}
.split>:last-child{text-align:right;margin-left:auto}
.stub{padding-top:12px;border-top:2px dashed var(--line)}
.overline{display:block;color:var(--muted);font:700 13px/1.35 system-ui,sans-serif;letter-spacing:.8px;text-transform:uppercase}
.token{font-size:48px;line-height:1.05}
.amount{font-size:28px;line-height:1.2}
.wait{padding:10px 14px;border-radius:14px;background:var(--tint);color:var(--link);font-size:16px;font-weight:600}
ol{display:flex;gap:6px;padding:0;list-style:none}
li{flex:1;height:6px;border-radius:3px;background:var(--line)}
li.reached{background:#3B82F6}
button{width:100%;min-height:56px;border:0;border-radius:14px;background:#2563EB;color:#FFF;font:inherit;font-size:19px;
  font-weight:600;cursor:pointer}
button:active,[aria-busy]{opacity:.65}
button:disabled{opacity:.4;cursor:default}
.quiet{border:1px solid var(--line);background:none;color:var(--link)}
label{display:grid;gap:4px;font-size:16px;font-weight:600}
input,select,textarea{width:100%;min-width:0;min-height:56px;padding:0 12px;border:1px solid var(--control);border-radius:14px;
  background:var(--card);color:var(--text);font:18px system-ui,sans-serif}
form{display:grid;gap:12px}
a{color:var(--link)}
.problem{color:var(--warn);font-size:16px;font-weight:600}
.trouble{position:sticky;top:8px;z-index:1;padding:12px 16px;border-radius:14px;background:#9A3412;color:#FFF;font-size:16px;
  font-weight:600}
${paperCss}
.paper{font-size:16px}
.paper dl,.paper footer{border-color:var(--line)}
@media print{:root{--text:#000;--card:#FFF}.brand,.trouble,button{display:none}.card{box-shadow:none}}`;
