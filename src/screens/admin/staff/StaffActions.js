import {useNavigation} from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Mail from 'lucide-react-native/icons/mail';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useTranslation} from 'react-i18next';
import {usersApi} from '@api/usersApi';
import Button from '@components/buttons/Button';
import {useOnlineAction} from '@hooks/useOnlineAction';
import {ROUTES} from '@navigation/routeNames';

/** @param {{member: import('@api/generated/schema').StaffMember}} props */
const StaffActions = ({member, canTransferWork}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runAction = useOnlineAction();
  const [updateUser, updateState] = usersApi.endpoints.updateUser.useMutation();
  const [resendInvitation, resendState] =
    usersApi.endpoints.resendInvitation.useMutation();

  const runMutation = (action, startMutation) =>
    runAction(
      () => startMutation().unwrap(),
      t(`staff.actions.${action}.success`, {name: member.name}),
    );
  const openTransferScreen = action =>
    navigation.navigate(ROUTES.transferWork, {
      action,
      userId: member.id,
      name: member.name,
    });

  const buttons = {
    resendInvitation: {
      icon: Mail,
      isBusy: resendState.isLoading,
      onPress: () =>
        runMutation('resendInvitation', () => resendInvitation(member.id)),
    },
    reactivate: {
      icon: UserRoundCheck,
      isBusy: updateState.isLoading,
      onPress: () =>
        runMutation('reactivate', () =>
          updateUser({userId: member.id, active: true}),
        ),
    },
    transferWork: canTransferWork && {
      icon: ArrowRightLeft,
      variant: 'secondary',
      onPress: () => openTransferScreen('transferWork'),
    },
    revokeInvitation: {
      variant: 'dangerOutline',
      onPress: () => openTransferScreen('revokeInvitation'),
    },
    deactivate: {
      variant: 'dangerOutline',
      onPress: () => openTransferScreen('deactivate'),
    },
  };

  return member.allowedActions
    .filter(action => buttons[action])
    .map(action => (
      <Button
        key={action}
        label={t(`staff.actions.${action}.label`)}
        {...buttons[action]}
      />
    ));
};
export default StaffActions;
