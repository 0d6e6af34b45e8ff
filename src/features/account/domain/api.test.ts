import fc from 'fast-check';

import { emailSchema, passwordSchema } from './api';

const messages = (result) => result.error?.issues.map((issue) => issue.message) ?? [];

describe('an e-mail address', () => {
  it.each([
    ['  Diarist@Example.COM ', 'diarist@example.com'],
    ['\u202adiarist@example.com\u202c\u00a0\n', 'diarist@example.com'],
    ['Zoe\u0308@Bu\u0308cher.de', 'zoë@bücher.de'],
    ["o'neil+diary@mail.example.co.uk", "o'neil+diary@mail.example.co.uk"],
    ['用户@例子.中国', '用户@例子.中国'],
  ])('%j is %j', (typed, clean) => expect(emailSchema.parse(typed)).toBe(clean));

  it.each([
    'diarist',
    'diarist@example',
    'diarist@example,com',
    'diarist@example..com',
    'dia rist@example.com',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'Diarist <diarist@example.com>',
    'a\u0000@example.com',
    'a\ud800@example.com',
  ])('%j is refused with an example', (typed) => {
    expect(messages(emailSchema.safeParse(typed))).toEqual([
      'Enter an e-mail address like name@example.com.',
    ]);
  });

  it('gets one message when blank or too long', () => {
    expect(messages(emailSchema.safeParse('  '))).toEqual(['Enter your e-mail address.']);
    expect(messages(emailSchema.safeParse(`${'a'.repeat(242)}@example.com`))).toEqual([]);
    expect(messages(emailSchema.safeParse(`${'a'.repeat(243)}@example.com`))).toEqual([
      'An e-mail address has at most 254 characters.',
    ]);
  });

  it('is the same after the form and then the server have cleaned it', () => {
    const unit = fc.constantFrom(...'aZ9İßΣẞÅé\u0301\u0307\u030a\u200b');
    const addresses = fc.string({ unit }).map((name) => ` A${name}@Example.com`);
    fc.assert(
      fc.property(addresses, (typed) => {
        const clean = emailSchema.parse(typed);
        expect(emailSchema.parse(clean)).toBe(clean);
      }),
      { seed: 4 },
    );
  });
});

describe('a password', () => {
  it.each(['x', '🍐', 'e\u0301', ' '])('has 8 to 256 of %j', (character) => {
    const check = (count) => messages(passwordSchema.safeParse(character.repeat(count)));
    expect(check(7)).toEqual(['A password has at least 8 characters.']);
    expect(check(8)).toEqual([]);
    expect(check(256)).toEqual([]);
    expect(check(257)).toEqual(['A password has at most 256 characters.']);
  });

  it('keeps its spaces and case', () => {
    expect(passwordSchema.parse(' Plum River ')).toBe(' Plum River ');
  });
});
