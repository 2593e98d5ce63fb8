const { TestEnvironment } = require('jest-environment-node');
const { WebSocket, WebSocketServer } = require('ws');

// The React Native preset replaces fetch and WebSocket. An environment module loads outside the
// sandbox, so it can pass the real ones in.
module.exports = class NetworkEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.customExportConditions = config.projectConfig.testEnvironmentOptions
      .customExportConditions ?? ['require', 'react-native'];
  }

  async setup() {
    await super.setup();
    this.global.nodeGlobals = {
      fetch,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
      TextDecoder,
    };
    this.global.nodeWebSocketModule = { WebSocket, WebSocketServer };
  }
};
