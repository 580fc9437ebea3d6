import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';

const APPEARANCE_BY_KIND = {
  submitted: { tone: 'blue', icon: 'email-check' },
  accepted: { tone: 'green', icon: 'check-circle' },
  declined: { tone: 'neutral', icon: 'heart-outline' },
  pending: { tone: 'amber', icon: 'clock-outline' },
  confirm: { tone: 'amber', icon: 'clock-outline' },
  adopted: { tone: 'green', icon: 'home-heart' },
  adoptedByUser: { tone: 'green', icon: 'home-heart' },
} as const;

interface ListingNoticeProps {
  kind: keyof typeof APPEARANCE_BY_KIND;
  name: string;
}

export function ListingNotice({ kind, name }: ListingNoticeProps) {
  const { t } = useTranslation('adoption');
  return (
    <Notice
      {...APPEARANCE_BY_KIND[kind]}
      title={t(`notice.${kind}.title`, { name })}
      message={t(`notice.${kind}.message`, { name })}
    />
  );
}
