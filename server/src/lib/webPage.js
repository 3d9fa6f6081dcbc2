import { html } from './html.js';

const APP_SCHEME = 'trestle';

/** Options of a route that serves a page to browsers. Pages are not part of openapi.json. */
export const PAGE_ROUTE_OPTIONS = { config: { isPublic: true }, schema: { hide: true } };

/** Returns the link that opens the installed app at `path`, such as "/invite/K7M2QX9D". */
export function createAppUrl(path) {
  return `${APP_SCHEME}:/${path}`;
}

/** Sends a page in the app's style. `head` and `content` are results of the `html` tag. */
export function sendPage(reply, { title, head, content }) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Trestle</title>
        <link rel="icon" href="/assets/logo.png" />
        <link rel="stylesheet" href="/assets/page.css" />
        ${head}
      </head>
      <body>
        <header><img src="/assets/logo.png" alt="" width="40" height="40" />Trestle</header>
        <main>${content}</main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('x-robots-tag', 'noindex')
    .send(String(page));
}
