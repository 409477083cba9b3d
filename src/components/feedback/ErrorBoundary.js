import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '@components/layout/Screen';
import EmptyState from './EmptyState';

const RenderErrorScreen = ({onRetry}) => {
  const {t} = useTranslation();
  return (
    <Screen hasSyncBanners={false}>
      <EmptyState
        icon={TriangleAlert}
        variant="red"
        title={t('states.renderError.title')}
        message={t('states.renderError.message')}
        action={{
          label: t('states.renderError.action'),
          icon: RotateCw,
          onPress: onRetry,
        }}
      />
    </Screen>
  );
};

/** Replaces a tree that failed to render. `onReset` runs before it remounts. */
export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  resetError = () => {
    this.props.onReset();
    this.setState({hasError: false});
  };

  render() {
    return this.state.hasError ? (
      <RenderErrorScreen onRetry={this.resetError} />
    ) : (
      this.props.children
    );
  }
}
