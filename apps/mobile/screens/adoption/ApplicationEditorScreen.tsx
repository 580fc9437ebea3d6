import { homeTypeSchema } from '@crosspaws/domain/adoption/application';
import type { Listing } from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { ListingSummary } from '../../components/adoption/ListingSummary';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { useApplicationEditorViewModel } from '../../hooks/adoption/use-application-editor-view-model';
import { useListing } from '../../hooks/adoption/use-listing';
import type { ScreenProps } from '../../navigation/route-params';

interface ApplicationEditorProps {
  listing: Listing;
}

function ApplicationEditor({ listing }: ApplicationEditorProps) {
  const { t } = useTranslation(['adoption', 'common']);
  const { control, submitForm } = useApplicationEditorViewModel(listing);
  const homeOptions = homeTypeSchema.options.map((value) => ({
    value,
    label: t(`homeType.${value}`),
  }));

  return (
    <FormScreen
      title={t('apply.title')}
      submitLabel={t('common:actions.send')}
      control={control}
      onSubmit={submitForm}
    >
      <ListingSummary listing={listing} />
      <TextField
        control={control}
        name="message"
        label={t('apply.message')}
        placeholder={t('apply.messagePlaceholder')}
        hint={t('apply.privacy', { name: listing.name })}
        multiline
      />
      <ChoiceField
        control={control}
        name="homeType"
        label={t('apply.homeType')}
        options={homeOptions}
      />
      <SwitchField control={control} name="hasPets" label={t('apply.hasPets')} />
    </FormScreen>
  );
}

export function ApplicationEditorScreen({ route }: ScreenProps<'ApplicationEditor'>) {
  const { t } = useTranslation('adoption');
  const liveListing = useListing(route.params.listingId);

  return (
    <EditorLoader title={t('apply.title')} source={liveListing}>
      {(listing) => <ApplicationEditor listing={listing} />}
    </EditorLoader>
  );
}
