import { useRef } from 'react'
import { Platform, ScrollView, StyleSheet, View } from 'react-native'
import { PageView } from '../../components/books/PageView'
import { colors, radius, shadow, space } from '../../theme'
import { usePlaceKeeping } from './usePlaceKeeping'

const SWIPE_DISTANCE = 50

const pointOf = ({ nativeEvent }) => ({ x: nativeEvent.changedTouches[0].pageX, y: nativeEvent.changedTouches[0].pageY })

/** The page in view. It scrolls if it outgrows the screen, and a swipe turns it. */
export function Leaf ({ onBack, onForward, ...page }) {
  const { scrollRef, onScroll, onBlockHeight } = usePlaceKeeping(page.fontSize)
  const touchStart = useRef()

  function endTouch (event) {
    const [from, to] = [touchStart.current, pointOf(event)]
    if (!from || Math.abs(to.x - from.x) < Math.max(SWIPE_DISTANCE, 2 * Math.abs(to.y - from.y))) return
    if (to.x < from.x) onForward()
    else onBack()
  }

  return (
    <View style={styles.leaf} onTouchStart={event => { touchStart.current = pointOf(event) }} onTouchEnd={endTouch}>
      <ScrollView ref={scrollRef} tabIndex={0} testID='leaf' onScroll={onScroll} scrollEventThrottle={32} style={styles.scroller} contentContainerStyle={styles.content}>
        <PageView {...page} onBlockHeight={onBlockHeight} />
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  leaf: { flex: 1, marginHorizontal: space.m, backgroundColor: colors.card, borderRadius: radius.l, overflow: 'hidden', ...shadow },
  scroller: Platform.select({ web: { touchAction: 'pan-y pinch-zoom', overflowAnchor: 'none' }, default: {} }),
  content: { paddingHorizontal: '5%', paddingTop: space.l }
})
