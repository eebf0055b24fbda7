/** A page of the book. With `textHidden` it opens on the picture alone, for predicting. */
export const page = {
  blank: () => ({ pageIndex: 0, textHidden: false }),
  problems: () => []
}
