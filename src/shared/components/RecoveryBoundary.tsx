import { StatusBar } from 'expo-status-bar';
import { Component, type ReactNode } from 'react';
import { device } from '../device';
import { t } from '../i18n';
import { ShownError } from '../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen, ScreenBody } from './Screen';

interface State {
  /** Null until something fails. */
  message: string | null;
}

/** Shows a way back when rendering or starting fails. React offers this to class components only. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { message: null };

  static getDerivedStateFromError(error: unknown): State {
    return { message: error instanceof ShownError ? error.message : t('common.recovery.message') };
  }

  componentDidCatch(error: unknown) {
    device().reportError(error);
  }

  render() {
    if (!this.state.message) return this.props.children;

    return (
      <Screen>
        <StatusBar style="dark" />
        <ScreenBody>
          <EmptyState
            icon="error"
            tone="red"
            title={t('common.recovery.title')}
            message={this.state.message}
          >
            <Button
              label={t('common.recovery.action')}
              icon="retry"
              onPress={() => this.setState({ message: null })}
            />
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }
}
