import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {usersApi} from '@api/usersApi';
import QueryFallback from '@components/feedback/QueryFallback';
import Field from '@components/inputs/Field';
import FormScreen from '@components/layout/FormScreen';
import AppText from '@components/primitives/AppText';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useForm} from '@hooks/useForm';
import {useToast} from '@hooks/useToast';
import {ROUTES} from '@navigation/routeNames';
import {buildMessage} from '@utils/validation';
import OpenWorkCard, {hasOpenWork} from './OpenWorkCard';
import RecipientField from './RecipientField';

const RECIPIENT_SCHEMA = object({
  recipient: object().required(buildMessage('errors.transfer_required')),
});

/** Confirms `action`: 'deactivate', 'revokeInvitation' or 'transferWork'. */
const TransferWorkScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {action, userId, name} = route.params;
  const query = useCachedQuery(usersApi.endpoints.getOpenWork, userId);
  const [updateUser] = usersApi.endpoints.updateUser.useMutation();
  const [revokeInvitation] = usersApi.endpoints.revokeInvitation.useMutation();
  const canTransfer = query.data !== undefined && hasOpenWork(query.data);
  const isTransferOptional = action === 'deactivate';

  const mutations = {
    deactivate: transfer => updateUser({...transfer, active: false}),
    revokeInvitation,
    transferWork: updateUser,
  };
  const form = useForm({
    initialValues: {recipient: null},
    schema: canTransfer && !isTransferOptional ? RECIPIENT_SCHEMA : undefined,
    onSubmit: ({recipient}) =>
      mutations[action]({userId, transferToId: recipient?.id}).unwrap(),
    onSuccess: () => {
      showToast(t(`staff.actions.${action}.success`, {name}));
      navigation.popTo(ROUTES.staff);
    },
  });

  return (
    <FormScreen
      title={t(`staff.actions.${action}.label`)}
      form={form}
      confirmsDiscard={false}
      submitLabel={t(
        `staff.actions.${action}.${form.values.recipient ? 'labelWithTransfer' : 'label'}`,
      )}
      submitVariant={action === 'transferWork' ? 'primary' : 'danger'}
      isSubmitDisabled={query.data === undefined}>
      <AppText variant="title">
        {t(`staff.actions.${action}.question`, {name})}
      </AppText>
      <AppText color="textMuted">
        {t(`staff.actions.${action}.consequence`)}
      </AppText>
      {query.data ? (
        <Field label={t('staff.openWork.title')}>
          <OpenWorkCard openWork={query.data} />
        </Field>
      ) : (
        <QueryFallback query={query} isCompact />
      )}
      {canTransfer && (
        <RecipientField
          userId={userId}
          isOptional={isTransferOptional}
          {...form.bindField('recipient')}
        />
      )}
    </FormScreen>
  );
};
export default TransferWorkScreen;
