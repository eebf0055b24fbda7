/** Text as search compares and sorts it: no case, accents, full-width forms or curly quotes. */
export const foldForSearch = text => text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '').toLowerCase()
  .replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim()
