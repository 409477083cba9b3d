import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/lists/ListRow';
import IconTile from '@components/primitives/IconTile';
import {useIsOffline} from '@hooks/useIsOffline';
import Sheet from './Sheet';

/**
 * @typedef {object} MenuItem
 * @property {string} label
 * @property {Function} icon
 * @property {() => void} onPress Runs after the sheet has closed.
 * @property {string} [description]
 * @property {boolean} [isDestructive]
 * @property {boolean} [needsConnection] Disables the item offline.
 */

/** @param {{items: (MenuItem | false)[]}} props Falsy items are skipped. */
const MenuSheet = ({title, items, onClose}) => {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const sheetRef = useRef(null);
  return (
    <Sheet ref={sheetRef} title={title} layout="rows" onClose={onClose}>
      {items.filter(Boolean).map(item => {
        const isBlocked = Boolean(item.needsConnection) && isOffline;
        return (
          <ListRow
            key={item.label}
            leading={
              <IconTile
                icon={item.icon}
                size={36}
                variant={item.isDestructive ? 'red' : 'blue'}
              />
            }
            title={item.label}
            titleColor={item.isDestructive ? 'red' : 'text'}
            subtitle={isBlocked ? t('offline.unavailable') : item.description}
            hasChevron={false}
            isDisabled={isBlocked}
            onPress={() => sheetRef.current.closeSheet(item.onPress)}
          />
        );
      })}
    </Sheet>
  );
};
export default MenuSheet;
