import { printAsync } from 'expo-print'

// In points. iOS would lay pages out for US Letter.
const A4 = { width: 595, height: 842 }

/** Opens the system's print dialog, which can also save a PDF. iOS rejects when the dialog is merely closed. */
export const printDocument = html => printAsync({ html, ...A4 }).catch(console.warn)
