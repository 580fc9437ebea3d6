import { MAX_MEDIA_SIZE_BYTES } from '@crosspaws/domain/media/media';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { trackPreparation } from '../../hooks/core/form-preparations';
import { useAttachmentPicker } from '../../hooks/health/use-attachment-picker';
import type { RecordFormOutput, RecordFormValues } from '../../lib/health/record-form';
import { formatFileSize } from '../../lib/i18n/format';
import { FieldFrame } from '../form/FieldFrame';
import { PickerButton } from '../form/PickerButton';
import { ActionSheet, type MenuItem } from '../ui/ActionSheet';

interface AttachmentFieldProps {
  control: Control<RecordFormValues, unknown, RecordFormOutput>;
}

export function AttachmentField({ control }: AttachmentFieldProps) {
  const { t } = useTranslation(['health', 'media']);
  const { value: attachment, onChange } = useController({ control, name: 'attachment' }).field;
  const { pickFile, pickPhoto, sizeErrorMessage, isPreparing } = useAttachmentPicker(onChange);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fileName = attachment && (attachment.newFile?.name ?? t('attachment.saved'));
  const sources: MenuItem[] = [
    {
      label: t('attachment.chooseFile'),
      icon: 'file-document',
      onPress: () => trackPreparation(control, pickFile()),
    },
    {
      label: t('media:takePhoto'),
      icon: 'camera',
      onPress: () => trackPreparation(control, pickPhoto('camera')),
    },
    {
      label: t('media:chooseFromLibrary'),
      icon: 'image-multiple',
      onPress: () => trackPreparation(control, pickPhoto('library')),
    },
  ];

  return (
    <FieldFrame
      label={t('attachment.label')}
      hint={t('attachment.hint', { limit: formatFileSize(MAX_MEDIA_SIZE_BYTES.attachment) })}
      error={sizeErrorMessage}
    >
      <PickerButton
        label={t('attachment.label')}
        icon="paperclip"
        valueText={isPreparing ? null : fileName}
        placeholder={isPreparing ? t('attachment.preparing') : t('attachment.add')}
        hasError={sizeErrorMessage !== undefined}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => onChange(null)}
      />
      {isSheetOpen && <ActionSheet items={sources} onClose={() => setIsSheetOpen(false)} />}
    </FieldFrame>
  );
}
