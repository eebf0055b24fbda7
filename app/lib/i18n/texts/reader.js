export const reader = {
  contents: { en: 'Contents', zh: '目录' },
  fontSize: { en: 'Text size', zh: '字号' },
  smaller: { en: 'Smaller text', zh: '缩小字号' },
  larger: { en: 'Larger text', zh: '放大字号' },
  previous: { en: 'Previous page', zh: '上一页' },
  next: { en: 'Next page', zh: '下一页' },
  finish: { en: 'Finish', zh: '读完啦' },
  hearPage: { en: 'Hear this page', zh: '听这一页' },
  stopHearing: { en: 'Stop the voice', zh: '停止朗读' },
  finishedTitle: { en: 'You finished the book!', zh: '你读完了这本书！' },
  finishedText: { en: 'That is {{words}} words. Well done!', zh: '一共 {{words}} 个词，真棒！' },
  takeQuiz: { en: 'Take the quiz', zh: '去做测验' }
}
