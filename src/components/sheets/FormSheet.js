import {useRef} from 'react';
import SubmitButton from '@components/buttons/SubmitButton';
import {useForm} from '@hooks/useForm';
import Sheet from './Sheet';

/**
 * A short form in a sheet. It takes the options of `useForm`, and `children` is
 * a function of the form. Once text is typed, only the close button dismisses
 * it. `onSuccess` runs after it has closed. Other props go to `SubmitButton`.
 */
const FormSheet = ({
  title,
  initialValues,
  schema,
  onSubmit,
  onSuccess,
  onClose,
  children,
  ...submitProps
}) => {
  const sheetRef = useRef(null);
  const form = useForm({
    initialValues,
    schema,
    onSubmit,
    onSuccess: result => sheetRef.current.closeSheet(() => onSuccess?.(result)),
  });
  return (
    <Sheet
      ref={sheetRef}
      title={title}
      footer={<SubmitButton form={form} {...submitProps} />}
      isDismissible={!form.dirty && !form.isSubmitting}
      onClose={onClose}>
      {children(form)}
    </Sheet>
  );
};
export default FormSheet;
