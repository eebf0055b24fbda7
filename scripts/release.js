import { spawnSync } from 'node:child_process'
import { hash } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT, run } from './lib/run.js'

if (!existsSync(join(ROOT, '.git'))) {
  console.error('A release is made from a git clone.')
  process.exit(1)
}
const git = (...args) => spawnSync('git', args, { cwd: ROOT, encoding: 'utf8' }).stdout
if (git('status', '--porcelain')) console.error('The archive holds the last commit, without the changes made since.')

// Only what is committed goes in, so no data folder or .env ever does.
const { name, version } = JSON.parse(git('show', 'HEAD:package.json'))
const file = `${name}-${version}.tar.gz`
const path = join(ROOT, 'release', file)
mkdirSync(join(ROOT, 'release'), { recursive: true })
run('git', ['archive', `--prefix=${name}-${version}/`, `--output=release/${file}`, 'HEAD'])
writeFileSync(`${path}.sha256`, `${hash('sha256', readFileSync(path))}  ${file}\n`)
console.log(path)
