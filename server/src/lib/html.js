import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escapeHtml(String(value ?? ''));
}

/** Template tag that escapes each value, except the results of this tag and lists of them. */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
