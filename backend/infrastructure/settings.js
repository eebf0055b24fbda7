import { existsSync, readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { parseEnv } from 'node:util'
import { z } from 'zod'
import { OperatorError } from './errors.js'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))

function isTimeZone (timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }))
  } catch {
    return false
  }
}

/** Each setting's name in code is its variable's name in camel case. */
const Environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data').transform(path => resolve(ROOT, path)),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address').optional(),
  TIME_ZONE: z.string().refine(isTimeZone, 'expected a zone such as Asia/Shanghai').default('Asia/Shanghai'),
  TRUSTED_PROXIES: z.string().transform(list => list.split(/\s*,\s*/)).pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))).optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(6000)
})

const camelCase = name => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase())

function readEnvironment () {
  const path = join(ROOT, '.env')
  return { ...(existsSync(path) && parseEnv(new TextDecoder().decode(readFileSync(path)))), ...process.env }
}

/** The checked settings, from the environment over `.env`. An empty variable counts as unset. */
export function loadSettings (environment = readEnvironment()) {
  const { data, error } = Environment.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')))
  if (error) throw new OperatorError(error.issues.map(issue => `The setting ${issue.path[0]} is wrong: ${issue.message}.`).join('\n'))
  return Object.fromEntries(Object.entries(data).map(([name, value]) => [camelCase(name), value]))
}
