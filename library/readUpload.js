import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads'
import { BookError } from './BookError.js'
import { asBuffer } from './disk.js'
import { LIMITS } from './limits.js'

/**
 * Reads one uploaded book in a thread of its own, within limits of time and memory. The disk is not read.
 * @param {{ name: string, bytes: Uint8Array }} upload
 * @returns {Promise<object>} the record of docs/book-format.md
 * @throws {BookError}
 */
export function readUpload (upload, { seconds = LIMITS.uploadSeconds } = {}) {
  const worker = new Worker(import.meta.filename, { workerData: { upload }, execArgv: [], resourceLimits: { maxOldGenerationSizeMb: LIMITS.uploadHeapMb } })
  let timer
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new BookError('tooHeavy')), seconds * 1000)
    worker.once('error', error => reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new BookError('tooHeavy') : error))
    worker.once('message', ({ record, code, facts }) => record
      ? resolve({ ...record, files: new Map([...record.files].map(([name, bytes]) => [name, asBuffer(bytes)])) })
      : reject(new BookError(code, facts)))
  }).finally(() => {
    clearTimeout(timer)
    return worker.terminate()
  })
}

if (!isMainThread && workerData?.upload) {
  const { readBook } = await import('./readBook.js')
  const { name, bytes } = workerData.upload
  try {
    parentPort.postMessage({ record: await readBook(name, { upload: asBuffer(bytes) }) })
  } catch (error) {
    if (!(error instanceof BookError)) throw error
    parentPort.postMessage({ code: error.code, facts: error.facts })
  }
}
