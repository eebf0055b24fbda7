export const home = {
  title: { en: 'Home', zh: '首页' },
  greeting: { en: 'Hi, {{name}}', zh: '你好，{{name}}' },
  weeklyWords: { en: 'Words this week', zh: '本周阅读词数' },
  booksFinished: { en: 'Books finished', zh: '读完的书' },
  streak: { en: 'Days in a row', zh: '连续天数' },
  placement: { en: 'Ten questions find your level.', zh: '10 道小题，找准你的级别。' },
  takePlacement: { en: 'Try it', zh: '去测测' },
  continueReading: { en: 'Continue reading', zh: '继续阅读' },
  continueBook: { en: 'Continue {{title}}', zh: '继续读 {{title}}' },
  recommended: { en: 'Just right for you', zh: '为你推荐' },
  noneRecommended: { en: 'There are no unread books at your level just now.', zh: '你这个级别暂时没有未读的书了。' },
  browse: { en: 'Browse the library', zh: '去书库看看' }
}
