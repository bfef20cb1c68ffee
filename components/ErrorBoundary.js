import { Component } from 'react'

/** Shows `fallback` when a view below it throws. The error is sent nowhere. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false }

  static getDerivedStateFromError() {
    return { hasFailed: true }
  }

  render() {
    return this.state.hasFailed ? this.props.fallback : this.props.children
  }
}
