import { SheetDialogs } from './dialogs'
import { Layer, Panel } from './Panel'

/**
 * A panel over the screen: from the bottom on a phone, centred on a desktop. Render it only while it is open.
 * An iPhone shows one at a time, so close one before opening the next; `ask` and `toast` work over it.
 * @param {boolean} [props.scroll] false when the child is a list that scrolls by itself
 */
export const Sheet = ({ label, ...panel }) => (
  <Layer label={label ?? panel.title} onClose={panel.onClose}>
    <Panel {...panel} />
    <SheetDialogs />
  </Layer>
)
