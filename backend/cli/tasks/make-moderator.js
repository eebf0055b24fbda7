import { updateUser } from '../../features/accounts/users.js'
import { getUser, USER_HELP } from '../taskInput.js'

export const task = {
  description: 'Make an account a forum moderator',
  arguments: { '<user>': USER_HELP },
  async run (context, { user }) {
    const { id, displayName } = await getUser(context, user)
    await updateUser(context, id, { role: 'moderator', displayName: displayName || 'Moderator' })
    return `${user} is a moderator.`
  }
}
