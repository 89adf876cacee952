import { Component } from 'react';

/** Renders `<Fallback onRetry />` after a render error. React requires a class here. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => this.setState({ hasError: false });

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={this.handleRetry} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;
