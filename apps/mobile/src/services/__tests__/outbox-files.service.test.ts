import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { outboxFiles } from '../outbox-files.service';
import { filesIn, preparePhoneFiles } from './phone-files';

test('a kept file outlasts the cache, stays out of Files on iOS, and is read in parts', async () => {
  preparePhoneFiles();
  expect(await outboxFiles.names('')).toEqual([]);
  const picked = new File(Paths.cache, 'picked.pdf');
  picked.write('A robot arm');
  for (const name of ['a_1', 'b_1']) await outboxFiles.keep(name, { uri: picked.uri });
  Paths.cache.delete();

  const kept = await outboxFiles.open('a_1');
  expect([kept?.bytes, Buffer.from(await kept!.slice(8, 100)).toString()]).toEqual([11, 'arm']);
  expect(await outboxFiles.names('a_')).toEqual(['a_1']);
  expect(Object.keys(filesIn(Paths.document))).toEqual(Platform.OS === 'ios' ? [] : ['a_1', 'b_1']);

  await outboxFiles.remove(['a_1']);
  expect([await outboxFiles.open('a_1'), await outboxFiles.names('')]).toEqual([null, ['b_1']]);
});
