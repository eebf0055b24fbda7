import Slider from '@react-native-community/slider'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatDuration } from '../i18n/format'
import { colors, TOUCH } from '../theme'

/** Where a sound is, and a handle to move it. */
export function PositionBar ({ seconds, durationSec, onSeek }) {
  const { t } = useTranslation()
  return (
    <Slider
      accessibilityLabel={t('listen.position')}
      accessibilityValue={{ text: formatDuration(seconds) }}
      tapToSeek
      value={seconds}
      maximumValue={durationSec}
      onSlidingComplete={onSeek}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.line}
      thumbTintColor={colors.accent}
      style={styles.bar}
    />
  )
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: TOUCH }
})
