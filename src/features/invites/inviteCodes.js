const INVITE_LINK = /\binvite\/([a-z0-9]{8})\b/i;
const CODE_LABEL = /^.*code:/is;
const INVITE_CODE = /^[A-Z0-9]{8}$/;

/** Returns the code in a typed code, an invite link or a shared message, or null. */
export function parseInviteCode(text) {
  const codeText = text.match(INVITE_LINK)?.[1] ?? text.replace(CODE_LABEL, '');
  const code = codeText.replace(/[\s-]/g, '').toUpperCase();
  return INVITE_CODE.test(code) ? code : null;
}

export function formatInviteCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
