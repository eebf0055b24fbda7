import { belongsTo, createIndex, defaultsTo, mayBelongTo, mentions, primary, required } from '../columns.js'

const unique = column => column.notNull().unique()

// `position` orders what was written in the same millisecond.
export async function up (db, { serial }) {
  await db.schema.createTable('messages')
    .addColumn('position', serial, primary)
    .addColumn('id', 'text', unique)
    .addColumn('threadId', 'text', required)
    .addColumn('senderId', 'text', belongsTo('users'))
    .addColumn('recipientId', 'text', belongsTo('users'))
    .addColumn('body', 'text', required)
    .addColumn('read', 'boolean', defaultsTo(false))
    .addColumn('sentAt', 'timestamptz', required)
    .execute()
  await createIndex(db, 'messages', ['threadId', 'position'])
  await createIndex(db, 'messages', ['recipientId', 'read'])
  await createIndex(db, 'messages', ['senderId'])

  await db.schema.createTable('blocks')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('blockedId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('blocks_key', ['userId', 'blockedId'])
    .execute()

  // With no parent it is a topic. `queuedAt` is set while it waits for a moderator, and `decidedAt` once one has seen it.
  await db.schema.createTable('posts')
    .addColumn('position', serial, primary)
    .addColumn('id', 'text', unique)
    .addColumn('boardId', 'text', required)
    .addColumn('authorId', 'text', mentions('users'))
    .addColumn('parentId', 'text', mayBelongTo('posts'))
    .addColumn('title', 'text')
    .addColumn('body', 'text', required)
    .addColumn('hidden', 'boolean', defaultsTo(false))
    .addColumn('queuedAt', 'timestamptz')
    .addColumn('decidedAt', 'timestamptz')
    .addColumn('createdAt', 'timestamptz', required)
    .execute()
  await createIndex(db, 'posts', ['parentId', 'boardId', 'position'])
  await createIndex(db, 'posts', ['authorId'])

  for (const table of ['post_likes', 'post_reports']) {
    await db.schema.createTable(table)
      .addColumn('postId', 'text', belongsTo('posts'))
      .addColumn('userId', 'text', belongsTo('users'))
      .addPrimaryKeyConstraint(`${table}_key`, ['postId', 'userId'])
      .execute()
  }
}
