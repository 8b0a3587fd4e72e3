const preset = require('jest-expo/jest-preset');

const NativeEnvironment = require(preset.testEnvironment);

/** React Native's Jest set-up replaces fetch with a stub that has no body, so keep Node's classes. */
module.exports = class extends NativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeFetchClasses = { Request, Response, Headers, AbortController };
  }
};
