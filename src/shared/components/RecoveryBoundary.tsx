import { Component, type ReactNode } from 'react';
import { device } from '../device';
import { t } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Shows a way back when rendering or starting fails. React offers this to class components only. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: unknown) {
    device().reportError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;

    return (
      <Screen>
        <EmptyState
          icon="error"
          tone="red"
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
        >
          <Button
            label={t('common.recovery.action')}
            icon="retry"
            onPress={() => this.setState({ hasFailed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
