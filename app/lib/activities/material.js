import { bookFilePath } from '../data/media'

/** A function that gives the API path of a picture on one of a lesson's slides. */
export const picturePathIn = ({ lessonId, bookId }) => ({ source, file }) =>
  source === 'book' ? bookFilePath(bookId, file) : `/lessons/${lessonId}/files/${file}`
