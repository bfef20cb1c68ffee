import { Component } from 'react'

/** Catches the error that GLView throws in a browser with no WebGL at all. */
export class ContextBoundary extends Component {
  state = { hasFailed: false }

  static getDerivedStateFromError() {
    return { hasFailed: true }
  }

  componentDidCatch() {
    this.props.onFailure()
  }

  render() {
    return this.state.hasFailed ? null : this.props.children
  }
}
