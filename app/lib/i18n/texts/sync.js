export const sync = {
  title: { en: 'Unsent work', zh: '未发送的记录' },
  offline: { en: 'You are offline. Your work is saved and will be sent later.', zh: '当前离线。你的记录已保存，联网后会自动发送。' },
  offlineSignedOut: { en: 'You are offline. Signing in needs the network.', zh: '当前离线，登录需要联网。' },
  refused: { en: ['{{count}} item was not sent.', '{{count}} items were not sent.'], zh: '有 {{count}} 条记录未能发送。' },
  see: { en: 'See', zh: '查看' },
  waiting: { en: 'Waiting for the network', zh: '等待联网' },
  sendNow: { en: 'Send now', zh: '立即发送' },
  allSent: { en: 'Everything has been sent.', zh: '所有记录都已发送。' },
  discard: { en: 'Discard', zh: '丢弃' },
  discardTitle: { en: 'Discard this for good?', zh: '确定丢弃这条记录吗？' },
  signOutTitle: { en: ['{{count}} item is not sent yet', '{{count}} items are not sent yet'], zh: '还有 {{count}} 条记录没发送' },
  signOutText: { en: 'They stay on this device, and are sent when you next sign in here.', zh: '它们会留在这台设备上，下次你在这里登录时再发送。' },
  progress: { en: 'Your place in {{name}}', zh: '《{{name}}》的阅读进度' },
  shelf: { en: 'Adding {{name}} to your shelf', zh: '把《{{name}}》加入书架' },
  minutes: { en: 'Time spent on {{name}}', zh: '《{{name}}》的阅读时长' },
  quiz: { en: 'The quiz on {{name}}', zh: '《{{name}}》的测验' },
  word: { en: 'The word “{{name}}”', zh: '单词“{{name}}”' }
}
