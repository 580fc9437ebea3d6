import type { Post } from '@crosspaws/domain/posts/post';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/core/use-now';
import { formatTimeAgo } from '../../lib/i18n/format';
import { NO_BREAK_SPACE } from '../../lib/i18n/lengths';
import type { Tone } from '../../theme/tokens';
import { OwnerRow } from '../friends/OwnerRow';
import { Tag } from '../ui/Tag';

const TONE_BY_KIND: Record<Post['kind'], Tone> = { news: 'teal', event: 'purple', meetup: 'blue' };

interface PostBylineProps {
  post: Post;
}

export function PostByline({ post }: PostBylineProps) {
  const { t } = useTranslation('posts');
  const now = useNow();
  const facts = compact([
    post.districtName,
    formatTimeAgo(post.createdAt, now).replaceAll(' ', NO_BREAK_SPACE),
    post.isEdited && t('edited'),
  ]);

  return (
    <OwnerRow
      isFlush
      ownerId={post.authorId}
      subtitle={facts.join(' · ')}
      trailing={<Tag tone={TONE_BY_KIND[post.kind]} label={t(`kind.${post.kind}`)} />}
    />
  );
}
