// A mail is a list of blocks. Each block is `{ text, markup }`, so that the two parts agree.
import { html } from './html.js';

// Mail clients load no style sheet, so the app's light palette is repeated here.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#F7F4EE;color:#191E38;font:16px/1.45 Manrope,Helvetica,Arial,sans-serif',
  column: 'max-width:520px;margin:0 auto;word-break:break-word',
  brand: 'margin:0 0 20px;font-size:21px;font-weight:700',
  logo: 'vertical-align:middle;margin-right:8px',
  card: 'padding:28px 24px 12px;border-radius:22px;background:#FFFFFF',
  overline:
    'margin:0 0 6px;color:#855200;font-size:12px;font-weight:700;letter-spacing:1.2px;text-transform:uppercase',
  heading: 'margin:0 0 16px;font-size:26px;line-height:1.2;letter-spacing:-0.5px',
  paragraph: 'margin:0 0 16px',
  code: 'margin:0 0 16px;padding:14px;border-radius:14px;background:#F7F4EE;font-size:30px;font-weight:700;letter-spacing:6px;text-align:center',
  button:
    'display:block;margin:0 0 16px;padding:15px 20px;border-radius:26px;background:#FFB647;color:#191E38;font-weight:700;text-align:center;text-decoration:none',
  footer: 'padding:16px 8px 0;color:#5B5F72;font-size:13px',
};

export function createParagraphBlock(text) {
  return { text, markup: html`<p style="${STYLES.paragraph}">${text}</p>` };
}

export function createBoldBlock(text) {
  return { text, markup: html`<p style="${STYLES.paragraph}"><strong>${text}</strong></p>` };
}

export function createCodeBlock(code) {
  return { text: code, markup: html`<p style="${STYLES.code}">${code}</p>` };
}

export function createButtonBlock(label, url) {
  return {
    text: `${label}: ${url}`,
    markup: html`<a href="${url}" style="${STYLES.button}">${label}</a>`,
  };
}

/** Returns the `subject`, `text` and `html` that `mailSender.sendMail` takes. */
export function renderMail(config, content) {
  const { subject, overline, heading = subject, blocks, footerBlocks = [] } = content;
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.column}">
          <p style="${STYLES.brand}">
            <img
              src="${config.PUBLIC_URL}/assets/logo.png"
              alt=""
              width="40"
              height="40"
              style="${STYLES.logo}"
            />
            Trestle
          </p>
          <div style="${STYLES.card}">
            ${overline && html`<p style="${STYLES.overline}">${overline}</p>`}
            <h1 style="${STYLES.heading}">${heading}</h1>
            ${blocks.map((block) => block.markup)}
          </div>
          <div style="${STYLES.footer}">${footerBlocks.map((block) => block.markup)}</div>
        </div>
      </body>
    </html>`;
  const paragraphs = [...blocks, ...footerBlocks].map((block) => block.text);
  const text = [heading, overline, ...paragraphs].filter(Boolean).join('\n\n');
  return { subject, text, html: String(page) };
}
