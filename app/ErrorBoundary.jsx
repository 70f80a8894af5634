import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';

import { EmptyState } from '../components/EmptyState';
import { StandaloneScreen } from '../components/screen/StandaloneScreen';
import { t } from '../i18n';

/** Sits below the store, so a render error leaves the records and any save in flight intact. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <StandaloneScreen>
        <EmptyState
          icon={TriangleAlert}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          actionLabel={t('common.tryAgain')}
          actionIcon={RotateCw}
          onAction={() => this.setState({ hasError: false })}
        />
      </StandaloneScreen>
    );
  }
}
