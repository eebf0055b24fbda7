import { commonErrors } from '../errors.js'

/** A hook that reads a multipart form: its fields become the body, and its one file `{ name, data }`. */
export const readUpload = ({ maxMegabytes, optional }) => async request => {
  if (request.isMultipart()) {
    request.body = {}
    try {
      for await (const part of request.parts({ limits: { fileSize: maxMegabytes * 2 ** 20, files: 1, fields: 30 } })) {
        if (part.type === 'file') request.upload = { name: part.filename ?? '', data: await part.toBuffer() }
        else if (part.valueTruncated) throw commonErrors.tooLarge()
        else request.body[part.fieldname] = part.value
      }
    } catch (error) {
      if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw commonErrors.fileTooLarge(maxMegabytes)
      throw (error.statusCode ?? error.status) === 413 ? commonErrors.tooLarge() : commonErrors.unreadable()
    }
  }
  if (!request.upload && !optional) throw commonErrors.fileMissing()
}
