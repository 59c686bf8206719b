import { html, type Language } from '@keystand/shared';
import type { Mail } from './ports/mailer';

interface Letter {
  to: string;
  language: Language;
  subject: string;
  title: string;
  body: string;
  /** What the reader came for. */
  focus: { code: string } | { label: string; url: string };
  footnotes: string[];
}

// Mail programs drop style sheets, so every style is inline. The colours are in rgb(), since a phone that
// looks for a sign-in code could take a hex colour for one.
const ink = 'rgb(15,23,42)';
const muted = 'rgb(71,85,105)';
const page = 'rgb(241,245,249)';
const styles = {
  body: `margin:0;padding:24px 12px;background:${page};font-family:-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif`,
  card: 'width:100%;max-width:480px;margin:0 auto;border-spacing:0',
  wordmark: `padding:22px 28px;border-radius:16px 16px 0 0;background:${ink};color:white;font-size:26px;font-weight:700;letter-spacing:-0.5px`,
  content: `padding:28px;border-radius:0 0 16px 16px;background:white;color:${ink}`,
  title: 'margin:0 0 12px;font-size:22px;line-height:28px',
  text: `margin:0 0 24px;font-size:16px;line-height:24px;color:${muted}`,
  code: `padding:18px 0 18px 8px;border-radius:14px;background:${page};text-align:center;font-size:36px;font-weight:700;letter-spacing:8px`,
  button:
    'display:block;padding:16px;border-radius:14px;background:rgb(37,99,235);color:white;text-align:center;font-size:18px;font-weight:600;text-decoration:none',
  footnote: `margin:24px 0 0;font-size:14px;line-height:20px;color:${muted}`,
};

/** A letter as plain text and as HTML in Keystand's colours. */
export function composeMail({ to, language, subject, title, body, focus, footnotes }: Letter): Mail {
  const [focusText, focusHtml] =
    'code' in focus
      ? [focus.code, html`<div style="${styles.code}">${focus.code}</div>`]
      : [
          `${focus.label}: ${focus.url}`,
          html`<a href="${focus.url}" style="${styles.button}">${focus.label}</a>`,
        ];
  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${styles.body}">
        <table role="presentation" style="${styles.card}">
          <tr>
            <td style="${styles.wordmark}">key<span style="color:rgb(96,165,250)">stand</span></td>
          </tr>
          <tr>
            <td style="${styles.content}">
              <h1 style="${styles.title}">${title}</h1>
              <p style="${styles.text}">${body}</p>
              ${focusHtml} ${footnotes.map((footnote) => html`<p style="${styles.footnote}">${footnote}</p>`)}
            </td>
          </tr>
        </table>
      </body>
    </html>`;
  return { to, subject, text: [title, body, focusText, ...footnotes].join('\n\n'), html: document.markup };
}
