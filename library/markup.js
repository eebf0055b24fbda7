import { DomHandler, DomUtils, Parser } from 'htmlparser2'
import { BookError } from './BookError.js'
import { LIMITS } from './limits.js'
import { tidyLine } from './prose/tidy.js'

class ShallowHandler extends DomHandler {
  onopentag (...tag) {
    if (this.tagStack.length > LIMITS.nesting) throw new BookError('tooDeep', { name: this.fileName, limit: LIMITS.nesting })
    super.onopentag(...tag)
  }
}

/** Parses XML, or with `isPage` the XHTML of a page, which in real books is often only HTML. */
export function parseMarkup (text, fileName, { isPage = false } = {}) {
  const options = { xmlMode: !isPage, recognizeSelfClosing: true }
  const handler = Object.assign(new ShallowHandler(null, options), { fileName })
  new Parser(handler, options).end(text)
  return handler.root
}

/** An element's name without its namespace prefix. */
export const localName = node => node.name?.slice(node.name.indexOf(':') + 1)

export const elementsNamed = (root, name) => DomUtils.findAll(element => localName(element) === name, root.children)

export const childrenNamed = (node, name) => node.children.filter(child => localName(child) === name)

export const lineOf = node => node ? tidyLine(DomUtils.textContent(node)) : ''
