import { printAsync } from 'expo-print'

/** Opens the system's print dialog, which can also save a PDF. iOS rejects when the dialog is merely closed. */
export const printDocument = html => printAsync({ html }).catch(console.warn)
