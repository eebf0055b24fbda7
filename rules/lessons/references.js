/** The indexes of the book's pages that the slides show whole, rising. */
export const shownPages = courseware => [...new Set(
  courseware.slides.filter(slide => slide.kind === 'page').map(slide => slide.pageIndex)
)].sort((a, b) => a - b)

/** The pictures that the slides name themselves, each once. Those on shown pages come with the pages. */
export const slidePictures = courseware => [...new Map(
  courseware.slides.filter(slide => slide.picture).map(({ picture }) => [`${picture.source}/${picture.file}`, picture])
).values()]

/** What the lesson's last homework slide asks the app to set, or null when it has none. */
export function homeworkOf (courseware) {
  const slide = courseware.slides.filter(slide => slide.kind === 'homework').pop()
  if (!slide) return null
  const { tasks, needsRead, minScore, recordPages } = slide
  return { tasks, needsRead, minScore, recordPages }
}
