import { MAX_MESSAGE } from '@domain/intake/inquiry';
import { publicPage } from '@server/http/publicPage';
import escape from 'lodash/escape.js';

/** People never see this field, so whatever fills it is a script. */
export const TRAP_FIELD = 'leaveEmpty';

export const closedPage = () =>
  publicPage('This form is no longer open', 'Please contact the office directly.');

export const thanksPage = (teamName: string) =>
  publicPage('Thank you', `${teamName} has your inquiry and will be in touch soon.`);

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

  return publicPage(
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
