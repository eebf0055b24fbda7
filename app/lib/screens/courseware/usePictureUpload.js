import { LESSON_LIMITS } from '@reading/rules/lessons/limits'
import i18next from 'i18next'
import { api } from '../../data/api'
import { formOf } from '../../data/http'
import { useAction } from '../../data/useAction'
import { pickDocument } from '../../device/documents'

/**
 * Asks for a picture or a PDF and adds it to a lesson's uploads.
 * @param {function(object[])} onUploaded takes a picture for each page, and may throw to refuse them
 */
export function usePictureUpload (lessonId, onUploaded) {
  const uploading = useAction(async file => {
    const { uploadMegabytes } = LESSON_LIMITS
    if (file.size > uploadMegabytes * 1024 * 1024) throw new Error(i18next.t('courseware.tooLarge', { uploadMegabytes }))
    onUploaded((await api.post(`/lessons/${lessonId}/pictures`, formOf({}, file))).pictures)
  })
  async function pick () {
    const file = await pickDocument()
    if (file) uploading.run(file)
  }
  return { ...uploading, pick }
}
