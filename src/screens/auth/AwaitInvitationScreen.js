import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {accountApi} from '@api/accountApi';
import Card from '@components/cards/Card';
import EmptyState from '@components/feedback/EmptyState';
import OfflineNotice from '@components/feedback/OfflineNotice';
import Screen from '@components/layout/Screen';
import ScrollContent from '@components/layout/ScrollContent';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useIsOffline} from '@hooks/useIsOffline';
import LanguageButton from './LanguageButton';
import SignOutLink from './SignOutLink';

const POLLING_INTERVAL_MS = 5000;

/** Polls the profile; the navigator replaces this screen once it has a company. */
const AwaitInvitationScreen = () => {
  const {t} = useTranslation();
  const {email} = useCurrentUser();
  const isOffline = useIsOffline();
  const {refetch} = accountApi.endpoints.getMe.useQuerySubscription(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  return (
    <Screen hasSyncBanners={false}>
      <ScrollContent onRefresh={refetch}>
        <LanguageButton style={styles.languageButton} />
        <EmptyState
          isCompact
          icon={Mail}
          title={t('awaitInvitation.title')}
          message={t('awaitInvitation.message')}
        />
        {isOffline && <OfflineNotice message={t('awaitInvitation.offline')} />}
        <Card isPadded={false}>
          <ListRow
            leading={<IconTile icon={UserRound} />}
            title={t('awaitInvitation.signedInAs')}
            subtitle={email}
          />
        </Card>
        <SignOutLink />
      </ScrollContent>
    </Screen>
  );
};
export default AwaitInvitationScreen;

const styles = StyleSheet.create({languageButton: {alignSelf: 'flex-end'}});
