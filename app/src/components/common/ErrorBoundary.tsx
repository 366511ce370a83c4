import i18next from 'i18next';
import {Component, type ReactNode} from 'react';
import Button from './Button';
import EmptyState from './EmptyState';

/** Keeps a fault in drawing from closing the app. The store and its queue live on. */
export default class ErrorBoundary extends Component<{children: ReactNode}> {
  override state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  override render() {
    return this.state.failed ? (
      <EmptyState icon="alert-circle-outline" text={i18next.t('crash.message')}>
        <Button
          label={i18next.t('common.retry')}
          onPress={() => this.setState({failed: false})}
        />
      </EmptyState>
    ) : (
      this.props.children
    );
  }
}
