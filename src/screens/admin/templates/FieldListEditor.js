import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Hash from 'lucide-react-native/icons/hash';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Type from 'lucide-react-native/icons/type';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconTile from '@components/primitives/IconTile';
import {generateId} from '@utils/identifiers';
import FieldSheet from './FieldSheet';
import OrderedListField, {upsertItem} from './OrderedListField';
import {MAX_FIELD_COUNT} from './templateValues';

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
  const [editedField, setEditedField] = useState(null);

  const describeField = ({label, type, required}) => ({
    leading: <IconTile icon={FIELD_TYPE_ICONS[type]} variant="grey" />,
    title: label,
    subtitle: [
      t(`templates.fieldTypes.${type}`),
      t(required ? 'templates.field.required' : 'templates.field.optional'),
    ].join(' · '),
  });

  return (
    <OrderedListField
      label={t('templates.editor.fields')}
      addLabel={t('templates.editor.addField')}
      maxCount={MAX_FIELD_COUNT}
      describeItem={describeField}
      onAdd={() => setEditedField(buildNewField())}
      onEdit={field => setEditedField(field)}
      {...props}>
      {editedField && (
        <FieldSheet
          field={editedField}
          onChange={field => props.onChange(upsertItem(props.value, field))}
          onClose={() => setEditedField(null)}
        />
      )}
    </OrderedListField>
  );
};
export default FieldListEditor;
