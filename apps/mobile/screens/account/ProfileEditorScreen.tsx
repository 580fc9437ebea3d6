import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { PhotoField } from '../../components/media/PhotoField';
import { useProfileEditorViewModel } from '../../hooks/account/use-profile-editor-view-model';

export function ProfileEditorScreen() {
  const { t } = useTranslation(['account', 'onboarding']);
  const { control, submitForm } = useProfileEditorViewModel();

  return (
    <FormScreen title={t('editor.title')} control={control} onSubmit={submitForm}>
      <PhotoField
        control={control}
        name="avatarUrl"
        label={t('editor.photo')}
        shape="circle"
        placeholderIcon="account"
      />
      <TextField
        control={control}
        name="displayName"
        label={t('onboarding:name.label')}
        hint={t('onboarding:name.message')}
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
