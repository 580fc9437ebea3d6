import type { LostReport } from '@crosspaws/domain/lost-dogs/lost-report';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  buildPosterHtml,
  getPosterContent,
  isPhoneNumber,
  normalizePhoneNumber,
  type PosterContent,
} from '../../lib/lost-dogs/poster';
import { useSessionStore } from '../../stores/session-store';
import { useServices } from '../core/use-services';
import { useZodForm } from '../core/use-zod-form';

const phoneNumberSchema = z.string().overwrite(normalizePhoneNumber).max(24);

/** The phone number exists only in the form's state and in the shared PDF. */
export function usePosterViewModel(report: LostReport) {
  const { t } = useTranslation('lost-dogs');
  const { shareSheet, mediaStore } = useServices();
  // The PDF renderer downloads the photo itself: it cannot read the app's image cache.
  const isOnline = useSessionStore((state) => state.isOnline);
  const isPhotoOmitted = !isOnline && report.dog.photoUrl !== null;

  function getContent(phoneNumber: string): PosterContent {
    const content = getPosterContent(report, phoneNumber, mediaStore);
    return isPhotoOmitted ? { ...content, photoUrl: '' } : content;
  }

  function sharePoster({ phoneNumber }: { phoneNumber: string }) {
    const html = buildPosterHtml(getContent(phoneNumber));
    return shareSheet.sharePdf(t('poster.fileName', { name: report.dog.name }), html);
  }

  const { control, submitForm } = useZodForm({
    schema: z.object({
      phoneNumber: phoneNumberSchema.refine(
        (text) => text === '' || isPhoneNumber(text),
        t('poster.phoneError'),
      ),
    }),
    defaultValues: { phoneNumber: '' },
    onSubmit: sharePoster,
  });
  const typedNumber = useWatch({ control, name: 'phoneNumber' });

  return {
    control,
    submitForm,
    content: getContent(normalizePhoneNumber(typedNumber)),
    isPhotoOmitted,
  };
}
