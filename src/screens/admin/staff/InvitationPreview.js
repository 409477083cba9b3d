import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import UserRound from 'lucide-react-native/icons/user-round';
import LinkButton from '@components/buttons/LinkButton';
import CardGroup from '@components/cards/CardGroup';
import Field from '@components/inputs/Field';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import {joinDetails} from '@utils/text';

const PAGE_SIZE = 25;

const STATUS_ICONS = {
  valid: {icon: Check, variant: 'green'},
  invalid: {icon: CircleAlert, variant: 'red'},
  unavailable: {icon: CircleAlert, variant: 'red'},
  duplicate: {icon: Copy, variant: 'amber'},
  alreadyMember: {icon: UserRound, variant: 'grey'},
  deactivated: {icon: UserRound, variant: 'amber'},
};

export const isValidEntry = entry => entry.status === 'valid';

/**
 * The entries of a pasted list; those that cannot be invited come first.
 * @param {{entries: import('@api/generated/schema').InvitationPreviewEntry[]}} props
 */
const InvitationPreview = ({entries}) => {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const sortedEntries = [
    ...entries.filter(entry => !isValidEntry(entry)),
    ...entries.filter(isValidEntry),
  ];

  return (
    <Field label={t('invitations.preview')}>
      <CardGroup>
        {sortedEntries.slice(0, rowCount).map((entry, index) => (
          <ListRow
            key={index}
            leading={<IconTile {...STATUS_ICONS[entry.status]} />}
            title={entry.email ?? entry.text}
            subtitle={joinDetails([
              entry.name,
              t(`invitations.statuses.${entry.status}`),
            ])}
          />
        ))}
      </CardGroup>
      {rowCount < entries.length && (
        <LinkButton
          label={t('common.loadMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Field>
  );
};
export default InvitationPreview;
