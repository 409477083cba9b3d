import Server from 'lucide-react-native/icons/server';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {object, string} from 'yup';
import {serverCheckApi} from '@api/serverCheckApi';
import TextField from '@components/inputs/TextField';
import FormSheet from '@components/sheets/FormSheet';
import {useToast} from '@hooks/useToast';
import {selectServerUrl, settingsChanged} from '@redux/slices/settingsSlice';
import {buildMessage} from '@utils/validation';
import {formatServerUrl, parseServerUrl} from './serverUrls';

const SCHEMA = object({
  serverUrl: string().test(
    'isAddress',
    buildMessage('serverAddress.invalid'),
    (text = '') => parseServerUrl(text) !== null,
  ),
});

/** Saves an address once a Tongban server has answered at it. */
const ServerAddressSheet = ({onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {showToast} = useToast();
  const savedUrl = useSelector(selectServerUrl);
  const [checkServer] = serverCheckApi.endpoints.checkServer.useMutation();

  const checkAddress = async values => {
    const serverUrl = parseServerUrl(values.serverUrl);
    await checkServer(serverUrl).unwrap();
    return serverUrl;
  };

  const saveAddress = serverUrl => {
    dispatch(settingsChanged({serverUrl}));
    showToast(t('serverAddress.saved', {address: formatServerUrl(serverUrl)}));
  };

  return (
    <FormSheet
      title={t('serverAddress.title')}
      initialValues={{serverUrl: savedUrl}}
      schema={SCHEMA}
      submitLabel={t('serverAddress.connect')}
      needsConnection={false}
      onSubmit={checkAddress}
      onSuccess={saveAddress}
      onClose={onClose}>
      {form => (
        <TextField
          autoFocus
          selectTextOnFocus
          label={t('serverAddress.label')}
          hint={t('serverAddress.hint')}
          placeholder="office.example.com"
          icon={Server}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
          {...form.bindField('serverUrl')}
        />
      )}
    </FormSheet>
  );
};
export default ServerAddressSheet;
