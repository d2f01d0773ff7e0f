import escape from 'lodash/escape.js';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif;
    color: light-dark(#0f172a, #fff); background: light-dark(#f8fafc, #000);
    accent-color: light-dark(#047857, #10b981) }
  * { box-sizing: border-box }
  body { margin: 0; padding: 16px }
  main { max-width: 480px; margin: 0 auto; padding: 24px; border-radius: 16px; overflow-wrap: anywhere;
    border: 1px solid light-dark(#e2e8f0, #27272a); background: light-dark(#fff, #0c0c0c) }
  h1 { margin: 0; font-size: 22px }
  h2 { margin: 20px 0 0; font-size: 16px }
  main > p { margin: 4px 0 0; color: light-dark(#475569, #a1a1aa) }
  form > label, legend { display: block; margin: 16px 0 6px; padding: 0; font-size: 13px; font-weight: 600 }
  fieldset { margin: 16px 0 0; padding: 0; border: 0 }
  fieldset label { display: inline-flex; align-items: center; gap: 6px; min-height: 44px; margin-right: 16px }
  fieldset input { width: 20px; height: 20px; margin: 0 }
  form > input, textarea, button, .button { width: 100%; min-height: 46px; padding: 10px 12px; font: inherit; color: inherit;
    border: 1px solid light-dark(#858a93, #66666a); border-radius: 8px; background: light-dark(#f1f5f9, #18181b) }
  button, .button { margin-top: 20px; border: 0; border-radius: 14px; font-weight: 700; cursor: pointer;
    color: light-dark(#fff, #0f172a); background: light-dark(#047857, #10b981) }
  .button { display: block; text-align: center; text-decoration: none }
  [role=alert] { margin: 4px 0 0; font-size: 13px; color: light-dark(#b91c1c, #f87171) }
  .trap { position: absolute; left: -9999px }`;

/** A page that needs neither a sign-in nor a script. `html` is trusted. */
export function publicPage(title: string, lead: string, html = '') {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escape(title)}</title>
<style>${STYLE}</style>
<main><h1>${escape(title)}</h1><p>${escape(lead)}</p>${html}</main>
</html>`;
}
