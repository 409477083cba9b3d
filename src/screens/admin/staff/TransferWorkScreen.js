import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {usersApi} from '@api/usersApi';
import LinkButton from '@components/buttons/LinkButton';
import QueryFallback from '@components/feedback/QueryFallback';
import Field from '@components/inputs/Field';
import PersonField from '@components/inputs/PersonField';
import FormScreen from '@components/layout/FormScreen';
import AppText from '@components/primitives/AppText';
import {useCachedQuery} from '@hooks/useCachedQuery';
import {useForm} from '@hooks/useForm';
import {useToast} from '@hooks/useToast';
import {ROUTES} from '@navigation/routeNames';
import {buildMessage} from '@utils/validation';
import OpenWorkCard, {hasOpenWork} from './OpenWorkCard';

const RECIPIENT_SCHEMA = object({
  recipient: object().required(buildMessage('errors.transfer_required')),
});

const RecipientField = ({userId, isOptional, value, onChange, error}) => {
  const {t} = useTranslation();
  return (
    <>
      <PersonField
        label={t('staff.transfer.recipient')}
        labelDetail={isOptional && t('common.optional')}
        placeholder={t('staff.transfer.placeholder')}
        excludedIds={[userId]}
        value={value}
        hint={t(
          isOptional && !value
            ? 'staff.transfer.hintWithoutRecipient'
            : 'staff.transfer.hint',
        )}
        error={error}
        onChange={onChange}
      />
      {isOptional && value && (
        <LinkButton
          label={t('staff.transfer.clear')}
          onPress={() => onChange(null)}
        />
      )}
    </>
  );
};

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
