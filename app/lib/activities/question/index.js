import { bandColors } from '../../theme'
import { revealing } from '../reveal'
import { QuestionEditor } from './QuestionEditor'
import { QuestionControls, QuestionView } from './QuestionView'

export const question = {
  icon: 'comment-dots',
  color: bandColors.violet,
  View: QuestionView,
  Controls: QuestionControls,
  Editor: QuestionEditor,
  ...revealing('answer'),
  gist: slide => slide.question
}
