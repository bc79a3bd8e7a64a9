import { hasDigits, phonesIn } from '../phone-search';

test.each([
  ['081 222 3344, hub@example.lk', ['+94812223344']],
  ['(081) 222-3344 / +94 (0)77 123 4567', ['+94812223344', '+94771234567']],
  ['No. 10, Kandy 20000. Open 09-17', []],
])('the numbers in "%s"', (text, phones) => expect(phonesIn(text)).toEqual(phones));

test("a guardian's number is found by any part, however it is typed", () => {
  const finds = (typed: string) => hasDigits('+94771234567', typed);
  const parts = ['4567', '077 123', '+94 77 12', '94771234567', '0094 77-123-4567'];
  expect([...parts, '94', '071', '7654'].filter(finds)).toEqual(parts);
});
