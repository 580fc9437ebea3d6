import type { Dog } from '@crosspaws/domain/dogs/dog';
import {
  walkVisibilitySchema,
  type PlannedWalk,
} from '@crosspaws/domain/planned-walks/planned-walk';
import { useTranslation } from 'react-i18next';
import { DogMultiChoiceField } from '../../components/dogs/DogMultiChoiceField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { DurationField } from '../../components/gatherings/DurationField';
import { PlaceField } from '../../components/gatherings/PlaceField';
import { StartField } from '../../components/gatherings/StartField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { Notice } from '../../components/ui/Notice';
import { useMyDogs } from '../../hooks/dogs/use-dogs';
import { usePlannedWalk } from '../../hooks/planned-walks/use-planned-walk';
import { useWalkEditorViewModel } from '../../hooks/planned-walks/use-walk-editor-view-model';
import type { ScreenProps } from '../../navigation/route-params';

interface PlannedWalkEditorProps {
  title: string;
  walk: PlannedWalk | null;
  /** The walk that a new one repeats. */
  template: PlannedWalk | null;
  dogs: Dog[];
}

function PlannedWalkEditor({ title, walk, template, dogs }: PlannedWalkEditorProps) {
  const { t } = useTranslation('planned-walks');
  const { control, submitForm, visibility, removedParticipantCount } = useWalkEditorViewModel(
    walk,
    dogs,
    template,
  );
  const visibilityOptions = walkVisibilitySchema.options.map((value) => ({
    value,
    label: t(`visibility.${value}`),
  }));

  return (
    <FormScreen title={title} control={control} onSubmit={submitForm}>
      <PlaceField control={control} name="place" />
      <StartField control={control} name="startAt" />
      <DurationField control={control} name="durationMin" />
      {dogs.length > 0 && (
        <DogMultiChoiceField control={control} name="dogIds" label={t('editor.dogs')} dogs={dogs} />
      )}
      <ChoiceField
        control={control}
        name="visibility"
        variant="segmented"
        label={t('editor.visibility')}
        hint={t(`editor.visibilityHint.${visibility}`)}
        options={visibilityOptions}
      />
      {removedParticipantCount > 0 && (
        <Notice
          tone="amber"
          icon="account-minus"
          title={t('editor.removalWarning', { count: removedParticipantCount })}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        multiline
      />
    </FormScreen>
  );
}

export function PlannedWalkEditorScreen({ route }: ScreenProps<'PlannedWalkEditor'>) {
  const { t } = useTranslation('planned-walks');
  const { walkId, templateWalkId } = route.params;
  const sourceId = walkId ?? templateWalkId;
  const liveWalk = usePlannedWalk(sourceId);
  const myDogs = useMyDogs();
  const title = walkId ? t('editor.editTitle') : t('editor.newTitle');

  const isWalkMissing = sourceId !== undefined && liveWalk.document === null;
  const isLoaded = !isWalkMissing && myDogs.status === 'ready';
  const document = isLoaded ? { walk: liveWalk.document, dogs: myDogs.items } : null;
  const loadState = isWalkMissing ? liveWalk : myDogs;

  return (
    <EditorLoader title={title} source={{ ...loadState, document }}>
      {({ walk, dogs }) => (
        <PlannedWalkEditor
          title={title}
          walk={walkId ? walk : null}
          template={walkId ? null : walk}
          dogs={dogs}
        />
      )}
    </EditorLoader>
  );
}
