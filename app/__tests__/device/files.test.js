import { Directory, Paths } from 'expo-file-system'
import { withQuery } from '../../lib/data/http'
import { trimCopies } from '../../lib/data/storage'
import { readJson, writeJson } from '../../lib/device/files'

const fileNames = () => new Directory(Paths.document, 'users', 'mia').list().map(file => file.name)

test('long searches are kept apart under names that a phone accepts, and can be trimmed', async () => {
  const paths = ['猫', '狗'].map(last => withQuery('/books', { q: '书'.repeat(199) + last }))
  for (const path of paths) await writeJson('mia', path, path)
  expect(await Promise.all(paths.map(path => readJson('mia', path)))).toEqual(paths)
  expect(fileNames().filter(name => name.length <= 255)).toHaveLength(2)
  await trimCopies({ bytes: 0, files: 0 })
  expect(fileNames()).toEqual([])
})
