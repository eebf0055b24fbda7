/** What a dictionary entry means, best sense first. */
export const explainInContext = ({ base, phonetic, definition }) =>
  ({ base, phonetic, definition, form: null, senses: [{ partOfSpeech: null, meaning: definition }] })
