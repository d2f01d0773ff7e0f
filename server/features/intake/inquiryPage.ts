import { MAX_MESSAGE } from '@domain/intake/inquiry';
import escape from 'lodash/escape.js';

/** People never see this field, so whatever fills it is a script. */
export const TRAP_FIELD = 'leaveEmpty';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif;
    color: light-dark(#0f172a, #fff); background: light-dark(#f8fafc, #000);
    accent-color: light-dark(#047857, #10b981) }
  * { box-sizing: border-box }
  body { margin: 0; padding: 16px }
  main { max-width: 480px; margin: 0 auto; padding: 24px; border-radius: 16px; overflow-wrap: anywhere;
    border: 1px solid light-dark(#e2e8f0, #27272a); background: light-dark(#fff, #0c0c0c) }
  h1 { margin: 0; font-size: 22px }
  main > p { margin: 4px 0 0; color: light-dark(#475569, #a1a1aa) }
  form > label, legend { display: block; margin: 16px 0 6px; padding: 0; font-size: 13px; font-weight: 600 }
  fieldset { margin: 16px 0 0; padding: 0; border: 0 }
  fieldset label { display: inline-flex; align-items: center; gap: 6px; min-height: 44px; margin-right: 16px }
  fieldset input { width: 20px; height: 20px; margin: 0 }
  form > input, textarea, button { width: 100%; min-height: 46px; padding: 10px 12px; font: inherit; color: inherit;
    border: 1px solid light-dark(#858a93, #66666a); border-radius: 8px; background: light-dark(#f1f5f9, #18181b) }
  button { margin-top: 20px; border: 0; border-radius: 14px; font-weight: 700; cursor: pointer;
    color: light-dark(#fff, #0f172a); background: light-dark(#047857, #10b981) }
  [role=alert] { margin: 4px 0 0; font-size: 13px; color: light-dark(#b91c1c, #f87171) }
  .trap { position: absolute; left: -9999px }`;

function page(title: string, lead: string, form = '') {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escape(title)}</title>
<style>${STYLE}</style>
<main><h1>${escape(title)}</h1><p>${escape(lead)}</p>${form}</main>
</html>`;
}

export const closedPage = () =>
  page('This form is no longer open', 'Please contact the office directly.');

export const thanksPage = (teamName: string) =>
  page('Thank you', `${teamName} has your inquiry and will be in touch soon.`);

/** `errors` are by field; the one under `form` belongs to none. */
export function formPage(
  teamName: string,
  typed: Record<string, unknown> = {},
  errors: Record<string, string | undefined> = {},
) {
  const valueOf = (name: string) => (typeof typed[name] === 'string' ? escape(typed[name]) : '');
  const errorOf = (name: string) =>
    errors[name] ? `<p id="${name}-error" role="alert">${escape(errors[name])}</p>` : '';
  const attributes = (name: string) =>
    `id="${name}" name="${name}"${errors[name] ? ` aria-invalid="true" aria-describedby="${name}-error" autofocus` : ''}`;

  const box = (name: string, label: string, type: string, autocomplete = type) =>
    `<label for="${name}">${label}</label><input ${attributes(name)} type="${type}" autocomplete="${autocomplete}" value="${valueOf(name)}">${errorOf(name)}`;

  const choice = (name: string, legend: string, labels: Record<string, string>) => {
    const chosen = valueOf(name) || Object.keys(labels)[0];
    const radios = Object.entries(labels).map(
      ([value, label]) =>
        `<label><input type="radio" name="${name}" value="${value}"${value === chosen ? ' checked' : ''}>${label}</label>`,
    );
    return `<fieldset><legend>${legend}</legend>${radios.join('')}${errorOf(name)}</fieldset>`;
  };

  return page(
    teamName,
    'Tell us what you are after, and how to reach you.',
    `<form method="post" novalidate>
      ${box('name', 'Your name', 'text', 'name')}
      ${box('phone', 'Phone', 'tel')}
      ${box('email', 'E-mail', 'email')}
      ${choice('side', 'I am', { seeking: 'Looking for a property', offering: 'Offering one' })}
      ${choice('transactionType', 'For', { sale: 'Sale', rental: 'Rent', other: 'Something else' })}
      <label for="description">Message</label>
      <textarea ${attributes('description')} rows="4" maxlength="${MAX_MESSAGE}">${valueOf('description')}</textarea>${errorOf('description')}
      <div class="trap" aria-hidden="true"><input name="${TRAP_FIELD}" tabindex="-1" autocomplete="off"></div>
      ${errorOf('form')}<button>Send inquiry</button>
    </form>`,
  );
}
