import { belongsTo, createIndex, defaultsTo, mayBelongTo, mentions, primary, required } from '../columns.js'

export async function up (db) {
  await db.schema.createTable('orgs')
    .addColumn('id', 'text', primary)
    .addColumn('type', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('parentId', 'text', mentions('orgs'))
    .addColumn('ownerId', 'text', mentions('users'))
    .addColumn('joinCode', 'text', column => column.notNull().unique())
    .addColumn('grade', 'integer')
    .addColumn('archivedAt', 'timestamptz')
    .addColumn('createdAt', 'timestamptz', required)
    .execute()
  await createIndex(db, 'orgs', ['parentId'])

  await db.schema.createTable('org_members')
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('isStaff', 'boolean', defaultsTo(false))
    .addColumn('joinedAt', 'timestamptz', required)
    .addPrimaryKeyConstraint('org_members_key', ['orgId', 'userId'])
    .execute()
  await createIndex(db, 'org_members', ['userId', 'orgId'])

  // To a user or to a whole school. With no pack it is membership; with no end it lasts.
  await db.schema.createTable('grants')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', mayBelongTo('users'))
    .addColumn('orgId', 'text', mayBelongTo('orgs'))
    .addColumn('pack', 'text')
    .addColumn('until', 'timestamptz')
    .addColumn('createdAt', 'timestamptz', required)
    .execute()
  await createIndex(db, 'grants', ['userId'])
  await createIndex(db, 'grants', ['orgId'])
}
