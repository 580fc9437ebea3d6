import { eventTypeSchema, type EventRecord } from '@crosspaws/domain/events/event';
import { useTranslation } from 'react-i18next';
import { APPEARANCE_BY_EVENT_TYPE } from '../../components/events/event-appearance';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { DurationField } from '../../components/gatherings/DurationField';
import { PlaceField } from '../../components/gatherings/PlaceField';
import { StartField } from '../../components/gatherings/StartField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { useEventEditorViewModel } from '../../hooks/events/use-event-editor-view-model';
import { useEventById } from '../../hooks/events/use-events';
import type { ScreenProps } from '../../navigation/route-params';

interface EventEditorProps {
  title: string;
  event: EventRecord | null;
}

function EventEditor({ title, event }: EventEditorProps) {
  const { t } = useTranslation('events');
  const { control, submitForm } = useEventEditorViewModel(event);
  const typeOptions = eventTypeSchema.options.map((value) => ({
    value,
    label: t(`types.${value}`),
    tone: APPEARANCE_BY_EVENT_TYPE[value].tone,
  }));

  return (
    <FormScreen title={title} control={control} onSubmit={submitForm}>
      <TextField
        control={control}
        name="title"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
      />
      <ChoiceField control={control} name="type" label={t('editor.type')} options={typeOptions} />
      <PlaceField control={control} name="place" />
      <StartField control={control} name="startAt" />
      <DurationField control={control} name="durationMin" />
      <TextField
        control={control}
        name="capacity"
        label={t('editor.capacity')}
        placeholder={t('editor.capacityPlaceholder')}
        hint={t('editor.capacityHint')}
        inputMode="numeric"
      />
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

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  const { t } = useTranslation('events');
  const liveEvent = useEventById(route.params.eventId);

  if (!route.params.eventId) return <EventEditor title={t('editor.newTitle')} event={null} />;
  return (
    <EditorLoader title={t('editor.editTitle')} source={liveEvent}>
      {(event) => <EventEditor title={t('editor.editTitle')} event={event} />}
    </EditorLoader>
  );
}
