import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Hash from 'lucide-react-native/icons/hash';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Type from 'lucide-react-native/icons/type';
import {useTranslation} from 'react-i18next';
import IconTile from '@components/primitives/IconTile';
import {useSheet} from '@hooks/useSheet';
import {generateId} from '@utils/identifiers';
import {joinDetails} from '@utils/text';
import FieldSheet from './FieldSheet';
import OrderedListField from './OrderedListField';
import {MAX_FIELD_COUNT, upsertItem} from './templateFormValues';

const FIELD_TYPE_ICONS = {
  text: Type,
  number: Hash,
  dateRange: CalendarRange,
  attachment: Paperclip,
};

const buildNewField = () => ({
  key: generateId(),
  label: '',
  type: 'text',
  required: true,
});

const FieldListEditor = props => {
  const {t} = useTranslation();
  const {sheetName, sheetData: editedField, openSheet, closeSheet} = useSheet();

  const describeField = ({label, type, required}) => ({
    leading: <IconTile icon={FIELD_TYPE_ICONS[type]} variant="grey" />,
    title: label,
    subtitle: joinDetails([
      t(`templates.fieldTypes.${type}`),
      t(required ? 'templates.field.required' : 'templates.field.optional'),
    ]),
  });

  return (
    <OrderedListField
      label={t('templates.editor.fields')}
      addLabel={t('templates.editor.addField')}
      maxCount={MAX_FIELD_COUNT}
      describeItem={describeField}
      onAdd={() => openSheet('field', buildNewField())}
      onEdit={field => openSheet('field', field)}
      {...props}>
      {sheetName === 'field' && (
        <FieldSheet
          field={editedField}
          onChange={field => props.onChange(upsertItem(props.value, field))}
          onClose={closeSheet}
        />
      )}
    </OrderedListField>
  );
};
export default FieldListEditor;
