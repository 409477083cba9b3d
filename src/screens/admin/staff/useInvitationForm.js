import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {buildApiError} from '@api/apiErrors';
import {usersApi} from '@api/usersApi';
import {useForm} from '@hooks/useForm';
import {useToast} from '@hooks/useToast';
import {buildMessage} from '@utils/validation';
import {isValidEntry} from './InvitationPreview';

const SCHEMA = object({
  text: string().trim().required(buildMessage('invitations.addressesRequired')),
});
const NO_VALID_ENTRY_ERROR = buildApiError(422, {
  code: 'invalid_input',
  fieldErrors: [{field: 'text', code: 'no_invitable_address'}],
});
const UNRESOLVED_STATUSES = ['invalid', 'unavailable', 'deactivated'];

/** Invites the valid entries. Those that need attention stay in the form. */
export const useInvitationForm = () => {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useToast();
  const [previewInvitations] =
    usersApi.endpoints.previewInvitations.useLazyQuery();
  const [inviteUsers] = usersApi.endpoints.inviteUsers.useMutation();

  const sendInvitations = async ({text, role, department, locale}) => {
    // The preview on screen is debounced, so it can lag behind `text`.
    const {entries} = await previewInvitations(text).unwrap();
    const emails = entries.filter(isValidEntry).map(entry => entry.text);
    if (emails.length === 0) {
      throw NO_VALID_ENTRY_ERROR;
    }
    const {users, rejectedEmails} = await inviteUsers({
      emails,
      role,
      departmentId: department?.id,
      locale,
    }).unwrap();
    const unresolvedTexts = entries
      .filter(({status}) => UNRESOLVED_STATUSES.includes(status))
      .map(entry => entry.text);
    return {
      invitedCount: users.length,
      remainingTexts: [...rejectedEmails, ...unresolvedTexts],
    };
  };

  const form = useForm({
    initialValues: {
      text: '',
      role: 'employee',
      department: null,
      locale: i18n.language,
    },
    schema: SCHEMA,
    onSubmit: sendInvitations,
    onSuccess: ({invitedCount, remainingTexts}) => {
      showToast(t('invitations.sent', {count: invitedCount}));
      if (remainingTexts.length > 0) {
        form.setValue('text', remainingTexts.join('\n'));
      } else {
        navigation.goBack();
      }
    },
  });
  return form;
};
