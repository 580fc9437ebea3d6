import { postKindSchema, type Post } from '@crosspaws/domain/posts/post';
import { useTranslation } from 'react-i18next';
import { AudienceField } from '../../components/circles/AudienceField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { PhotoField } from '../../components/media/PhotoField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { usePostEditorViewModel } from '../../hooks/posts/use-post-editor-view-model';
import { usePost } from '../../hooks/posts/use-posts';
import type { ScreenProps } from '../../navigation/route-params';

interface PostEditorProps {
  post: Post | null;
  circleId: string | null;
}

function PostEditor({ post, circleId }: PostEditorProps) {
  const { t } = useTranslation('posts');
  const { control, submitForm } = usePostEditorViewModel(post, circleId);
  const kindOptions = postKindSchema.options.map((value) => ({ value, label: t(`kind.${value}`) }));

  return (
    <FormScreen
      title={t(post ? 'post.edit' : 'post.create')}
      submitLabel={post ? undefined : t('editor.publish')}
      control={control}
      onSubmit={submitForm}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('editor.kind')}
        options={kindOptions}
        variant="segmented"
      />
      <TextField
        control={control}
        name="text"
        label={t('editor.text')}
        placeholder={t('editor.textPlaceholder')}
        multiline
      />
      {!post && <AudienceField control={control} name="circleId" />}
      <PhotoField control={control} name="photoUrl" label={t('editor.photo')} shape="wide" />
    </FormScreen>
  );
}

export function PostEditorScreen({ route }: ScreenProps<'PostEditor'>) {
  const { t } = useTranslation('posts');
  const { postId, circleId = null } = route.params;
  const livePost = usePost(postId);

  if (!postId) return <PostEditor post={null} circleId={circleId} />;
  return (
    <EditorLoader title={t('post.edit')} source={livePost}>
      {(post) => <PostEditor post={post} circleId={post.circleId} />}
    </EditorLoader>
  );
}
