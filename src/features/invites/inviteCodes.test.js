import { parseInviteCode } from './inviteCodes';

test.each([
  [' k7m4 qx9d ', 'K7M4QX9D'],
  ['K7M4-QX9D', 'K7M4QX9D'],
  ['Invite code: K7M4 QX9D', 'K7M4QX9D'],
  ['https://trestle.example.org/invite/K7M4QX9D?source=flyer', 'K7M4QX9D'],
  ['Join us: trestle://invite/k7m4qx9d.', 'K7M4QX9D'],
  ['https://trestle.example.org/invite/K7M4QX9DX', null],
  ['https://example.org/menu', null],
  ['K7M4', null],
])('parseInviteCode(%j) is %j', (text, expected) => {
  expect(parseInviteCode(text)).toBe(expected);
});
