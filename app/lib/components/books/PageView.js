import { isSamePlace } from '@reading/rules/recordings'
import { tokenize } from '@reading/rules/words'
import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { bookFilePath } from '../../data/media'
import { colors, fonts, radius } from '../../theme'
import { Picture } from '../Picture'

const MAX_PICTURE_HEIGHT = 420

function Words ({ text, blockIndex, onWordPress, marked, misread }) {
  if (!onWordPress && !misread) return text
  const styleAt = offset => [misread?.some(place => isSamePlace(place, { blockIndex, offset })) && styles.misread, marked === offset && styles.marked]
  return tokenize(text).map(({ text: word, isWord, offset }) => isWord
    ? <Text key={offset} suppressHighlighting style={styleAt(offset)} onPress={onWordPress && (() => onWordPress({ word, offset, blockIndex, text }))}>{word}</Text>
    : word)
}

const Block = memo(function Block ({ bookId, block, fontSize, ...words }) {
  if (block.kind === 'picture') {
    const aspectRatio = block.width / block.height
    const size = { aspectRatio, maxWidth: Math.min(block.width * 1.5, MAX_PICTURE_HEIGHT * aspectRatio) }
    return <Picture path={bookFilePath(bookId, block.file)} alt={block.alt} style={[styles.picture, size]} />
  }
  const size = block.kind === 'heading' ? fontSize * 1.2 : fontSize
  return (
    <Text lang='en' style={[styles.text, styles[block.kind], { fontSize: size, lineHeight: Math.round(size * 1.6) }]}>
      <Words text={block.text} {...words} />
    </Text>
  )
})

/**
 * One page of a book.
 * @param {function({ word, offset, blockIndex, text })} [props.onWordPress] makes every word pressable
 * @param {{ blockIndex: number, offset: number }} [props.markedWord]
 * @param {{ blockIndex: number, offset: number }[]} [props.misread] words to flag as read wrongly
 * @param {function(number, number)} [props.onBlockHeight] hears each block's index and height
 */
export const PageView = ({ bookId, page, fontSize = 20, onWordPress, markedWord, misread, textOnly, onBlockHeight }) => (
  <View testID='page'>
    {page.blocks.map((block, index) => (block.text || !textOnly) && (
      <View key={index} style={{ paddingBottom: fontSize * 0.7 }} onLayout={onBlockHeight && (event => onBlockHeight(index, event.nativeEvent.layout.height))}>
        <Block bookId={bookId} block={block} blockIndex={index} fontSize={fontSize} onWordPress={onWordPress} misread={misread} marked={markedWord?.blockIndex === index ? markedWord.offset : undefined} />
      </View>
    ))}
  </View>
)

const styles = StyleSheet.create({
  text: { fontFamily: fonts.reading, color: colors.ink, userSelect: 'none' },
  heading: { textAlign: 'center', color: colors.accentInk },
  verse: { paddingLeft: 14, borderLeftWidth: 3, borderLeftColor: colors.accentSoft },
  marked: { backgroundColor: colors.accent, color: colors.navy, borderRadius: 4 },
  misread: { backgroundColor: colors.badSoft, color: colors.badInk, textDecorationLine: 'underline', borderRadius: 4 },
  // Line drawings with a clear ground would vanish on a dark card.
  picture: { width: '100%', alignSelf: 'center', borderRadius: radius.m, backgroundColor: colors.white }
})
