import { useTranslation } from 'react-i18next'
import { Composer } from '../../components/Composer'
import { toast } from '../../components/dialogs'
import { Section } from '../../components/layout'
import { Loaded } from '../../components/Loaded'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { useDraft } from '../../data/useDraft'
import { useServerData, useServerList } from '../../data/useServerData'
import { PostCard } from './PostCard'

export function TopicScreen ({ route: { params: { postId } } }) {
  const { t } = useTranslation()
  const topic = useServerData(`/posts/${postId}`)
  const replies = useServerList(`/posts/${postId}/replies`)
  const draft = useDraft('/posts', { parentId: postId }, () => toast(t('forum.replied')))
  const footer = topic.data && (topic.data.hidden ? <Notice icon='eye-slash' text={t('forum.hiddenText')} /> : <Composer label={t('forum.writeReply')} draft={draft} />)
  return (
    <Screen title={t('forum.topic')} source={topic} footer={footer}>
      {post => (
        <>
          <PostCard post={post} />
          <Section title={t('forum.replyCount', { count: post.replyCount })}>
            <Loaded source={replies} empty={post.hidden ? undefined : { icon: 'comment', text: t('forum.noReplies') }}>{posts => posts.map(reply => <PostCard key={reply.id} post={reply} />)}</Loaded>
          </Section>
        </>
      )}
    </Screen>
  )
}
