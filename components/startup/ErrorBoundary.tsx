import {Component, type ReactNode} from 'react';
import {Translation} from 'react-i18next';
import {FailureScreen} from './FailureScreen';

/** A restart mounts the screens again. The services keep running, so LTC and queued writes continue. */
export class ErrorBoundary extends Component<{children: ReactNode}, {hasFailed: boolean}> {
  state = {hasFailed: false};

  static getDerivedStateFromError(): {hasFailed: boolean} {
    return {hasFailed: true};
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <FailureScreen
            title={t('common.startup.crashTitle')}
            message={t('common.startup.crashMessage')}
            action={{
              label: t('common.startup.restart'),
              onPress: () => this.setState({hasFailed: false}),
            }}
          />
        )}
      </Translation>
    );
  }
}
