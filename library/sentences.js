export { sentencesOf } from '@reading/rules/sentences'
