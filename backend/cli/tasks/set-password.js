import { updateUser } from '../../features/accounts/users.js'
import { endTokens } from '../../infrastructure/tokens.js'
import { choosePassword, getUser, PASSWORD_OPTION, USER_HELP } from '../taskInput.js'

export const task = {
  description: "Replace an account's password, and sign it out everywhere",
  arguments: { '<user>': USER_HELP },
  options: PASSWORD_OPTION,
  async run (context, { user, password }) {
    const { id } = await getUser(context, user)
    const { passwordHash, notice } = await choosePassword(password)
    await updateUser(context, id, { passwordHash })
    await endTokens(context, id)
    return `Set the password of ${user}.${notice}`
  }
}
