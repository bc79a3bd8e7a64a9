import { fileNameOf } from '../file-source';

test.each([
  ['../../Report: "a/b" #1?', 'Report a b 1.pdf'],
  ['ක්‍රියාකාරකම් சான்றிதழ்', 'ක්‍රියාකාරකම් சான்றிதழ்.pdf'],
  ['photo\u202egpj.exe', 'photo gpj exe.pdf'],
  ['🤖 ...', 'Makerspace.pdf'],
  ['ණ'.repeat(160), `${'ණ'.repeat(60)}.pdf`],
])('%j is saved as %j', (name, expected) => {
  expect(fileNameOf({ name, type: 'pdf' })).toBe(expected);
});
