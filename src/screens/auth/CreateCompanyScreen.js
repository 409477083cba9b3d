import Building from 'lucide-react-native/icons/building';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getTimeZone} from 'react-native-localize';
import {accountApi} from '@api/accountApi';
import TextField from '@components/inputs/TextField';
import TimezoneField from '@components/inputs/TimezoneField';
import {MAX_NAME_LENGTH} from '@constants/limits';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useForm} from '@hooks/useForm';
import {moment} from '@utils/dates';
import {buildTextSchema} from '@utils/validation';
import AuthStepScreen from './AuthStepScreen';
import ProfileFields, {PROFILE_SCHEMA} from './ProfileFields';
import SignOutLink from './SignOutLink';

const SCHEMA = PROFILE_SCHEMA.shape({
  name: buildTextSchema({
    maxLength: MAX_NAME_LENGTH,
    requiredKey: 'createCompany.nameRequired',
  }),
});

/** Android can report an offset such as GMT+08:00, which is no IANA name. */
const getDeviceTimezone = () => moment.tz.zone(getTimeZone())?.name ?? 'UTC';

const CreateCompanyScreen = () => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const nameInputRef = useRef(null);
  const [updateMe] = accountApi.endpoints.updateMe.useMutation();
  const [createCompany] = accountApi.endpoints.createCompany.useMutation();

  const saveCompany = async (values, {recordId}) => {
    const {name, timezone, userName, password} = values;
    // The password is saved first, because the new company closes this screen.
    if (password && !user.hasPassword) {
      await updateMe({password}).unwrap();
    }
    const company = {id: recordId, name, timezone, adminName: userName};
    await createCompany(company).unwrap();
  };

  const form = useForm({
    initialValues: {
      name: '',
      timezone: getDeviceTimezone(),
      userName: user.needsProfile ? '' : user.name,
      password: '',
    },
    schema: SCHEMA,
    onSubmit: saveCompany,
  });

  return (
    <AuthStepScreen
      hasErrorSummary
      icon={Building}
      title={t('createCompany.title')}
      message={t('createCompany.message')}
      exitButton={<SignOutLink />}
      form={form}
      submitLabel={t('createCompany.submit')}>
      <TextField
        label={t('createCompany.name')}
        placeholder={t('createCompany.namePlaceholder')}
        icon={Building}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => nameInputRef.current.focus()}
        {...form.bindField('name')}
      />
      <TimezoneField
        hint={t('createCompany.timezoneHint')}
        {...form.bindField('timezone')}
      />
      <ProfileFields form={form} nameInputRef={nameInputRef} />
    </AuthStepScreen>
  );
};
export default CreateCompanyScreen;
