import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface TermsNoticeProps {
  onOpenTerms: () => void;
}

export function TermsNotice({ onOpenTerms }: TermsNoticeProps) {
  const { t } = useTranslation('auth');

  return (
    <View>
      <AppText variant="caption" isCentered>
        {t('terms.notice')}
      </AppText>
      <Button variant="plain" size="small" label={t('terms.open')} onPress={onOpenTerms} />
    </View>
  );
}
