export const space = {
  title: { en: 'Personal space', zh: '个人空间' },
  mine: { en: 'My space', zh: '我的空间' },
  whoSees: { en: 'Only your classes and groups can see this', zh: '仅同班、同组的人可见' },
  message: { en: 'Send a message', zh: '发私信' },
  parts: {
    books: { en: 'Finished books', zh: '读完的书' },
    recordings: { en: 'Recordings', zh: '朗读' },
    posts: { en: 'Posts', zh: '帖子' }
  },
  noBooks: { en: 'No finished books yet.', zh: '还没有读完的书。' },
  noRecordings: { en: 'No shared recordings yet.', zh: '还没有分享的朗读。' },
  noPosts: { en: 'No posts yet.', zh: '还没有发过帖子。' }
}
