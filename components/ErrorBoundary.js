import { Component } from 'react'

/** When a view below it throws, shows `fallback` and calls `onError`. The error is sent nowhere. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false }

  static getDerivedStateFromError() {
    return { hasFailed: true }
  }

  componentDidCatch() {
    this.props.onError?.()
  }

  render() {
    return this.state.hasFailed ? this.props.fallback : this.props.children
  }
}
