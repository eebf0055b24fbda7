import { belongsTo, createIndex, defaultsTo, mentions, primary, required } from '../columns.js'

export async function up (db, types) {
  await db.schema.alterTable('orgs').addColumn('showsRanking', 'boolean', defaultsTo(true)).execute()
  await db.schema.alterTable('orgs').addColumn('forumOpen', 'boolean', defaultsTo(false)).execute()

  // Whom the org's present join code does not let back in.
  await db.schema.createTable('org_removals')
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addPrimaryKeyConstraint('org_removals_key', ['orgId', 'userId'])
    .execute()

  await db.schema.createTable('announcements')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('authorId', 'text', mentions('users'))
    .addColumn('body', 'text', required)
    .addColumn('createdAt', 'timestamptz', required)
    .execute()
  await createIndex(db, 'announcements', ['orgId', 'createdAt'])

  // Accounts made from a roster. The issuer is the school, or a class that has none.
  await db.schema.createTable('issued_accounts')
    .addColumn('userId', 'text', column => belongsTo('users')(column).primaryKey())
    .addColumn('issuerId', 'text', belongsTo('orgs'))
    .addColumn('number', types.sortedText, required)
    .addColumn('numberKey', types.sortedText, required)
    .addColumn('cardHash', 'text', column => column.unique())
    .addColumn('cardState', 'text', defaultsTo('none'))
    .addUniqueConstraint('issued_accounts_number', ['issuerId', 'numberKey'])
    .execute()
}
