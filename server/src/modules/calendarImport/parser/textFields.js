import { truncateText } from '../../eventBatches/sourceText.js';

const MAX_LENGTHS = { title: 120, name: 120, address: 300, description: 5000 };
const HTML_TAG_PATTERN =
  /<\/?(?:a|b|i|u|p|br|div|span|ul|ol|li|em|strong|font|html-blob)\b[^<>]*>/gi;
const HTML_ENTITIES = { nbsp: ' ', amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

export function readText(component, propertyName) {
  return String(component.getFirstProperty(propertyName)?.toJSON()[3] ?? '').trim();
}

/** Google Calendar exports a formatted description as HTML. */
function convertHtmlToText(description) {
  if (description.search(HTML_TAG_PATTERN) === -1) return description;
  return description
    .replace(/<a href="([^"<>]*)"[^<>]*>([^<>]*)<\/a>/gi, (_, url, label) =>
      label === url ? url : `${label} (${url})`,
    )
    .replace(/<br ?\/?>|<\/(?:p|div|li)>/gi, '\n')
    .replace(HTML_TAG_PATTERN, '')
    .replace(/&(nbsp|amp|lt|gt|quot|#39);/g, (_, name) => HTML_ENTITIES[name])
    .trim();
}

/** Apple puts the address on a new line, and Google after a comma. */
function splitLocation(location) {
  if (/^\d+ \w/.test(location)) return { name: '', address: location.replaceAll('\n', ', ') };
  const [name, ...addressParts] = location.split(/\n|, (?=\d+ \w)/);
  return { name: name.trim(), address: addressParts.join(', ').trim() };
}

/** Returns `{ fields, isTruncated }`, where `fields` has the title, venue and description. */
export function readTextFields(component) {
  const texts = Object.entries({
    title: readText(component, 'summary').replaceAll('\n', ' '),
    description: convertHtmlToText(readText(component, 'description')),
    ...splitLocation(readText(component, 'location')),
  });
  const { title, description, name, address } = Object.fromEntries(
    texts.map(([field, text]) => [field, truncateText(text, MAX_LENGTHS[field])]),
  );
  return {
    fields: {
      title: title || null,
      description,
      venue: name || address ? { name, address } : null,
    },
    isTruncated: texts.some(([field, text]) => text.length > MAX_LENGTHS[field]),
  };
}
