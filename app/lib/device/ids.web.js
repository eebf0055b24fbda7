// crypto.randomUUID is missing on plain HTTP, as in the demo on a local network.
export { v4 as newId } from 'uuid'
