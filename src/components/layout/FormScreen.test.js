import {act, fireEvent, screen} from '@testing-library/react-native';
import {object} from 'yup';
import Button from '@components/buttons/Button';
import TextField from '@components/inputs/TextField';
import {useForm} from '@hooks/useForm';
import {connectionChanged} from '@redux/slices/connectivitySlice';
import {pressButton, typeText} from '@testing/interactions';
import {renderScreen} from '@testing/renderWithProviders';
import {buildTextSchema} from '@utils/validation';
import FormScreen from './FormScreen';

const SERVER_ERROR = {status: 500, code: 'internal_error'};

const enterName = name => act(async () => typeText('Name', name));

const HomeScreen = ({navigation}) => (
  <Button label="Open" onPress={() => navigation.navigate('Editor')} />
);

const openEditor = async onSubmit => {
  const EditorScreen = ({navigation}) => {
    const form = useForm({
      initialValues: {name: ''},
      schema: object({name: buildTextSchema({maxLength: 5})}),
      onSubmit,
      onSuccess: () => navigation.goBack(),
    });
    return (
      <FormScreen title="Editor" form={form}>
        <TextField label="Name" {...form.bindField('name')} />
      </FormScreen>
    );
  };
  const {store} = renderScreen(HomeScreen, {
    screens: [{name: 'Editor', component: EditorScreen}],
  });
  await pressButton('Open');
  return store;
};

test('invalid input shows its error and is not submitted', async () => {
  const onSubmit = jest.fn();
  await openEditor(onSubmit);
  await enterName('Too long');

  await pressButton('Save');

  expect(screen.getByText('Use 5 characters or fewer')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("the server's field error appears and the input is kept", async () => {
  const fieldErrors = [{field: 'name', code: 'string_too_long'}];
  await openEditor(
    jest
      .fn()
      .mockRejectedValue({status: 422, code: 'invalid_input', fieldErrors}),
  );
  await enterName('Audit');

  await pressButton('Save');

  expect(screen.getByText(/This is too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Audit');
});

test('a double tap submits once', async () => {
  const onSubmit = jest.fn().mockRejectedValue(SERVER_ERROR);
  await openEditor(onSubmit);
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('the record id changes only when the values change', async () => {
  const onSubmit = jest.fn().mockRejectedValue(SERVER_ERROR);
  await openEditor(onSubmit);

  await pressButton('Save');
  await pressButton('Save');
  await enterName('Audit');
  await pressButton('Save');

  const [firstId, repeatedId, changedId] = onSubmit.mock.calls.map(
    ([, {recordId}]) => recordId,
  );
  expect(repeatedId).toBe(firstId);
  expect(changedId).not.toBe(firstId);
});

test('closing with changes asks before discarding them', async () => {
  await openEditor(jest.fn());
  await enterName('Audit');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('saving closes the form without a question', async () => {
  await openEditor(jest.fn());
  await enterName('Audit');

  await pressButton('Save');

  expect(screen.queryByText('Editor')).not.toBeOnTheScreen();
});

test('offline, Save is disabled with an explanation', async () => {
  const store = await openEditor(jest.fn());

  act(() => store.dispatch(connectionChanged(false)));

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  expect(screen.getByText(/Reconnect to do this/)).toBeOnTheScreen();
});
