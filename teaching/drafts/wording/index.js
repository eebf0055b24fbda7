import { english } from './english.js'
import { chinese } from './chinese.js'

/** What a draft says to the teacher. What is said to the class is English in both. */
export const DRAFT_WORDING = { 'zh-Hans': chinese, en: english }
