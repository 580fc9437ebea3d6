import type { ApplicationDetails } from '@crosspaws/domain/adoption/application';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedText } from '../ui/LinkedText';
import { Tag } from '../ui/Tag';
import { TagRow } from '../ui/TagRow';

interface ApplicationContentProps {
  application: ApplicationDetails;
  statusTag?: ReactNode;
}

export function ApplicationContent({ application, statusTag }: ApplicationContentProps) {
  const { t } = useTranslation('adoption');
  const { message, homeType, hasPets } = application;

  return (
    <>
      <LinkedText text={message} selectable />
      <TagRow>
        {statusTag}
        <Tag tone="teal" icon="home" label={t(`homeType.${homeType}`)} />
        <Tag
          tone="purple"
          icon="paw"
          label={t(hasPets ? 'applications.hasPets' : 'applications.hasNoPets')}
        />
      </TagRow>
    </>
  );
}
