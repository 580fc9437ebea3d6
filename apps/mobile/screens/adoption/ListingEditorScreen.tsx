import {
  MAX_LISTING_PHOTO_COUNT,
  ATTRIBUTE_FIELDS,
  attributeValueSchema,
  type Listing,
} from '@crosspaws/domain/adoption/listing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DogSexField } from '../../components/dogs/DogSexField';
import { DogSizeField } from '../../components/dogs/DogSizeField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { PhotoListField } from '../../components/media/PhotoListField';
import { EditorLoader } from '../../components/offline/EditorLoader';
import { useListing } from '../../hooks/adoption/use-listing';
import { useListingEditorViewModel } from '../../hooks/adoption/use-listing-editor-view-model';
import { ageUnitSchema } from '../../lib/adoption/listing-form';
import type { ScreenProps } from '../../navigation/route-params';
import { spacing } from '../../theme/tokens';

interface ListingEditorProps {
  title: string;
  listing: Listing | null;
}

function ListingEditor({ title, listing }: ListingEditorProps) {
  const { t } = useTranslation(['adoption', 'dogs']);
  const { control, submitForm } = useListingEditorViewModel(listing);
  const unitOptions = ageUnitSchema.options.map((value) => ({
    value,
    label: t(`editor.${value}`),
  }));
  const attributeOptions = attributeValueSchema.options.map((value) => ({
    value,
    label: t(`attributeValues.${value}`),
  }));

  return (
    <FormScreen title={title} control={control} onSubmit={submitForm}>
      <PhotoListField
        control={control}
        name="photoUrls"
        label={t('editor.photos')}
        maxCount={MAX_LISTING_PHOTO_COUNT}
      />
      <TextField
        control={control}
        name="name"
        label={t('dogs:fields.name')}
        autoCapitalize="words"
      />
      <View style={styles.age}>
        <View style={styles.ageValue}>
          <TextField control={control} name="age" label={t('filters.age')} inputMode="decimal" />
        </View>
        <View style={styles.ageUnit}>
          <ChoiceField
            control={control}
            name="ageUnit"
            label={t('editor.ageUnit')}
            options={unitOptions}
            variant="segmented"
          />
        </View>
      </View>
      <DogSizeField control={control} name="size" />
      <DogSexField control={control} name="sex" />
      <TextField
        control={control}
        name="breed"
        label={t('dogs:fields.breed')}
        autoCapitalize="words"
      />
      {ATTRIBUTE_FIELDS.map((field) => (
        <ChoiceField
          key={field}
          control={control}
          name={field}
          label={t(`attributes.${field}`)}
          options={attributeOptions}
          variant="segmented"
        />
      ))}
      <TextField
        control={control}
        name="description"
        label={t('editor.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        hint={t('editor.descriptionHint')}
        multiline
      />
    </FormScreen>
  );
}

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>) {
  const { t } = useTranslation('adoption');
  const liveListing = useListing(route.params.listingId);

  if (!route.params.listingId) return <ListingEditor title={t('listDog')} listing={null} />;
  return (
    <EditorLoader title={t('listing.edit')} source={liveListing}>
      {(listing) => <ListingEditor title={t('listing.edit')} listing={listing} />}
    </EditorLoader>
  );
}

const styles = StyleSheet.create({
  age: { flexDirection: 'row', gap: spacing.md },
  ageValue: { flexGrow: 1, flexBasis: '30%' },
  ageUnit: { flexGrow: 1, flexBasis: '55%' },
});
