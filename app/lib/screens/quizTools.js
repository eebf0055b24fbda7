export { PaperScreen } from './paper/PaperScreen'
export { QuizAnalysisScreen } from './quizAnalysis/QuizAnalysisScreen'
export { QuizEditorScreen } from './quizEditor/QuizEditorScreen'
