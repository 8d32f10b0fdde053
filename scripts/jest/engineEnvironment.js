const {TestEnvironment} = require('jest-environment-node');

/** onnxruntime-node makes its arrays outside Jest's sandbox and checks them with instanceof. */
module.exports = class extends TestEnvironment {
  constructor(...args) {
    super(...args);
    Object.assign(this.global, {
      ArrayBuffer,
      Float32Array,
      Int32Array,
      Uint8Array,
    });
  }
};
