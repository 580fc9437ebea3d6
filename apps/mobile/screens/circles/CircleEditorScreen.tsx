import type { Circle } from '@crosspaws/domain/circles/circle';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useCircleEditorViewModel } from '../../hooks/circles/use-circle-editor-view-model';
import { useCircle } from '../../hooks/circles/use-circles';
import type { ScreenProps } from '../../navigation/route-params';

interface CircleEditorProps {
  circle: Circle | null;
}

function CircleEditor({ circle }: CircleEditorProps) {
  const { t } = useTranslation('circles');
  const { control, submitForm } = useCircleEditorViewModel(circle);

  return (
    <FormScreen
      title={t(circle ? 'editor.editTitle' : 'editor.createTitle')}
      control={control}
      onSubmit={submitForm}
    >
      <TextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
      />
      <TextField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        multiline
      />
      <ListGroup>
        <ListRow
          title={t('editor.privacyTitle')}
          subtitle={t('editor.privacyMessage')}
          leading={<IconTile icon="lock-outline" tone="blue" />}
        />
      </ListGroup>
    </FormScreen>
  );
}

export function CircleEditorScreen({ route }: ScreenProps<'CircleEditor'>) {
  const { t } = useTranslation('circles');
  const liveCircle = useCircle(route.params.circleId);

  if (!route.params.circleId) return <CircleEditor circle={null} />;
  return (
    <EditorLoader title={t('editor.editTitle')} source={liveCircle}>
      {(circle) => <CircleEditor circle={circle} />}
    </EditorLoader>
  );
}
