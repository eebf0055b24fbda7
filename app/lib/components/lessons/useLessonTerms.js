import { LESSON_TERMS } from '@reading/rules/lessons/terms'
import { useTranslation } from 'react-i18next'

/** The names of methods, themes, competencies and homework tiers, in the interface's language. */
export const useLessonTerms = () => LESSON_TERMS[useTranslation().i18n.language]

/** One of those groups of names, as options for `Choices` or `Select`. */
export const optionsOf = names => Object.entries(names).map(([value, label]) => ({ value, label }))
