import SubmitButton from '@components/buttons/SubmitButton';
import DiscardGuard from '@components/sheets/DiscardGuard';
import Footer from './Footer';
import Header from './Header';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/**
 * A full-screen form with a pinned submit button. It asks before it discards
 * changes. A form that stores its own draft turns `confirmsDiscard` off.
 * Other props go to `SubmitButton`.
 */
const FormScreen = ({
  title,
  form,
  headerActions,
  confirmsDiscard = true,
  children,
  ...submitProps
}) => (
  <Screen
    background="surface"
    hasSyncBanners={false}
    header={<Header title={title} leading="close" actions={headerActions} />}
    footer={
      <Footer>
        <SubmitButton form={form} hasErrorSummary {...submitProps} />
      </Footer>
    }>
    <ScrollContent>{children}</ScrollContent>
    <DiscardGuard form={form} isEnabled={confirmsDiscard} />
  </Screen>
);
export default FormScreen;
