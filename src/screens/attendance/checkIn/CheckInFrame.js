import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import Footer from '@components/layout/Footer';
import Header from '@components/layout/Header';
import Screen from '@components/layout/Screen';

/** The frame of each check-in state. `action` holds a pinned button's props. */
const CheckInFrame = ({action, ...screenProps}) => {
  const {t} = useTranslation();
  const {kind} = useRoute().params;
  const footer = action && (
    <Footer>
      <Button {...action} />
    </Footer>
  );
  return (
    <Screen
      hasSyncBanners={false}
      header={
        <Header leading="close" title={t(`attendance.actions.${kind}`)} />
      }
      footer={footer}
      {...screenProps}
    />
  );
};
export default CheckInFrame;
