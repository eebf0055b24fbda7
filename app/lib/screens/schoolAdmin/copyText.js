import { setStringAsync } from 'expo-clipboard'
import i18next from 'i18next'
import { ask, toast } from '../../components/dialogs'

/** Puts a text on the clipboard, or shows it where a browser refuses that. */
export const copyText = async text => await setStringAsync(text) ? toast(i18next.t('schoolAdmin.copied')) : ask({ title: i18next.t('schoolAdmin.notCopied'), text })
