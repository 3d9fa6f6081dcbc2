/** Formats a US number in E.164 as "(319) 555-0142". */
export function formatPhoneNumber(phone) {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
