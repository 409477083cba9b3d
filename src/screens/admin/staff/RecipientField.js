import {useTranslation} from 'react-i18next';
import LinkButton from '@components/buttons/LinkButton';
import PersonField from '@components/inputs/PersonField';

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
export default RecipientField;
