import type { Circle } from '@crosspaws/domain/circles/circle';
import { useTranslation } from 'react-i18next';
import { CircleFeed } from '../../components/circles/CircleFeed';
import { CircleHeading } from '../../components/circles/CircleHeading';
import { OwnerRow } from '../../components/friends/OwnerRow';
import { LoadStateScreen } from '../../components/offline/LoadStateScreen';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { WriteStatusLabel } from '../../components/offline/WriteStatusLabel';
import { useCircleViewModel } from '../../hooks/circles/use-circle-view-model';
import { useCircle } from '../../hooks/circles/use-circles';
import { useAppNavigation } from '../../hooks/core/use-app-navigation';
import type { Synced } from '../../lib/offline/pending-changes';
import type { ScreenProps } from '../../navigation/route-params';

/** The status `member` gives no access while the circle's creation is unsent. */
const NOTICE_BY_STATUS = {
  unsentRequest: { textKey: 'unsentRequest', icon: 'clock-outline' },
  none: { textKey: 'locked', icon: 'lock-outline' },
  pending: { textKey: 'pending', icon: 'clock-outline' },
  member: { textKey: 'unsent', icon: 'cloud-upload-outline' },
} as const;

interface CircleViewProps {
  circle: Synced<Circle>;
}

function CircleView({ circle }: CircleViewProps) {
  const { t } = useTranslation(['circles', 'posts']);
  const navigation = useAppNavigation();
  const {
    isMember,
    membership,
    membershipState,
    menuItems,
    isSubmitting,
    requestMembership,
    withdrawRequest,
  } = useCircleViewModel(circle);
  const menu = <OverflowMenu items={menuItems} />;

  if (membershipState.status !== 'ready') {
    return <LoadStateScreen title={t('title')} state={membershipState} />;
  }
  if (isMember) {
    const postButton = (
      <Button
        icon="pencil"
        label={t('posts:post.create')}
        onPress={() => navigation.navigate('PostEditor', { circleId: circle.id })}
      />
    );
    return (
      <Screen title={t('title')} headerAction={menu} footer={postButton}>
        <CircleFeed circle={circle} />
      </Screen>
    );
  }

  const status = membership?.status ?? 'none';
  const isUnsentRequest = status === 'pending' && membership?.writeStatus !== undefined;
  const { textKey, icon } = NOTICE_BY_STATUS[isUnsentRequest ? 'unsentRequest' : status];
  const joinButton = status === 'none' && (
    <Button label={t('locked.action')} isLoading={isSubmitting} onPress={requestMembership} />
  );
  const withdrawButton = status === 'pending' && (
    <Button
      variant="secondary"
      label={t('pending.action')}
      isLoading={isSubmitting}
      onPress={withdrawRequest}
    />
  );

  return (
    <Screen title={t('title')} headerAction={menu} footer={joinButton || withdrawButton}>
      <ScrollContent>
        <CircleHeading circle={circle} />
        <ListGroup>
          <OwnerRow ownerId={circle.adminId} subtitle={t('admin')} />
        </ListGroup>
        <StateMessage icon={icon} title={t(`${textKey}.title`)} message={t(`${textKey}.message`)}>
          {status === 'pending' && <WriteStatusLabel status={membership?.writeStatus} />}
        </StateMessage>
      </ScrollContent>
    </Screen>
  );
}

export function CircleScreen({ route }: ScreenProps<'Circle'>) {
  const { t } = useTranslation('circles');
  const liveCircle = useCircle(route.params.circleId);

  if (!liveCircle.document) return <LoadStateScreen title={t('title')} state={liveCircle} />;
  return <CircleView circle={liveCircle.document} />;
}
